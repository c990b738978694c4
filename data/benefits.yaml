# Who pays half or nothing, and what they show.

students:
  discount: half
  group: { pt: Estudantes, en: Students }
  requirement:
    pt: Na Linha Sul e em Sobral, o cartão de estudante do Metrofor. Na Linha Oeste e no Cariri, a carteira estudantil do município.
    en: On Linha Sul and in Sobral, Metrofor's student card. On Linha Oeste and in Cariri, the city's student ID.
  card: student
  source: student-fare
seniors:
  discount: free
  group: { pt: Pessoas com 65 anos ou mais, en: People aged 65 or over }
  requirement: { pt: Documento com foto., en: Photo ID. }
  source: free-fare
children:
  discount: free
  group: { pt: Crianças de até 7 anos, en: Children up to 7 }
  requirement: { pt: Certidão de nascimento ou RG., en: Birth certificate or RG identity card. }
  source: free-fare
disability:
  discount: free
  group:
    pt: Pessoas com deficiência, autismo, HIV ou hemofilia
    en: People with a disability, autism, HIV or haemophilia
  requirement:
    pt: Cartão Gratuidade. O acompanhante também não paga se o cartão da Etufor ou da Arce for vermelho ou disser "acompanhante".
    en: The Cartão Gratuidade. A companion also rides free if the Etufor or Arce card is red or says "acompanhante".
  card: gratuidade
  source: free-fare
public-safety:
  discount: free
  group: { pt: Agentes de segurança e fiscalização, en: Public safety and enforcement officers }
  requirement:
    pt: Identidade funcional. Vale para policiais federais, civis, militares e penais, bombeiros militares, oficiais de justiça, fiscais do trabalho, Defesa Civil e guardas municipais de Fortaleza, Maracanaú e Pacatuba.
    en: Service ID. Applies to federal, civil, military and prison police, military firefighters, court officers, labour inspectors, civil defence, and the municipal guards of Fortaleza, Maracanaú and Pacatuba.
  source: free-fare
postal-workers:
  discount: free
  group: { pt: Carteiros em serviço, en: Postal workers on duty }
  requirement: { pt: Estar de uniforme., en: Wear the uniform. }
  source: free-fare
