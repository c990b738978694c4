# `desks` lists the stations that issue a card, with their hours; `[]` means that none is published.
# `lines` is omitted where the source does not say on which lines a card works.

student:
  name: { pt: Cartão de estudante, en: Student card }
  lines: [sul, sobral-norte, sobral-sul]
  desks:
    parangaba: &parangaba-hours
      - { weekdays: [mon, tue, wed, thu, fri], windows: ['08:00-13:00', '14:00-17:00'] }
    benfica: &benfica-hours
      - { weekdays: [mon, tue, wed, thu, fri], windows: ['08:00-12:00', '13:00-17:00'] }
    campo-dos-velhos: &sobral-hours
      - { weekdays: [mon, tue, wed, thu, fri, sat], windows: ['05:00-23:00'] }
    boulevard-do-arco: *sobral-hours
    jose-euclides: *sobral-hours
  documents:
    - &photo-id { pt: Documento com foto, en: Photo ID }
    - pt: Carteira estudantil do município ou Bilhete Único Metropolitano de estudante
      en: The city's student ID, or the student Bilhete Único Metropolitano
  terms:
    - &ten-days { pt: Fica pronto em 10 dias úteis., en: Ready in 10 working days. }
    - { pt: Precisa ser renovado todo ano., en: Must be renewed every year. }
  source: student-fare

gratuidade:
  name: { pt: Cartão Gratuidade, en: Cartão Gratuidade (free travel) }
  desks:
    parangaba: *parangaba-hours
    benfica: *benfica-hours
  documents:
    - *photo-id
    - { pt: CPF, en: CPF (taxpayer number) }
    - { pt: Comprovante de endereço, en: Proof of address }
    - { pt: Cartão de gratuidade da Etufor ou da Arce, en: The Etufor or Arce free-travel card }
  terms:
    - *ten-days
    - pt: Segundo uma reportagem de 2024, é só para pessoas de baixa renda.
      en: According to a 2024 press report, it is only for people on a low income.
  source: free-fare

multiplo:
  name: { pt: Cartão Múltiplo, en: Cartão Múltiplo (full fare) }
  lines: [sul]
  desks:
    parangaba: []
    benfica: []
  terms:
    - {
        pt: Peça pelo site e retire na estação.,
        en: Order it online and collect it at the station.,
      }
    - *ten-days
  url: https://servicos.metrofor.ce.gov.br/servicos/cartao-multiplo/cadastrar
  source: multiplo-card

cariri:
  name: { pt: Cartão do VLT do Cariri, en: Cariri light rail card }
  lines: [cariri]
  terms:
    - pt: Vendido em sete lojas do Crato e de Juazeiro do Norte, e em nenhuma estação.
      en: Sold at seven shops in Crato and Juazeiro do Norte, and at no station.
    - pt: Custa R$ 7,00, e a recarga mínima é de R$ 5,00.
      en: Costs R$ 7,00, and the minimum top-up is R$ 5,00.
    - pt: Os cartões municipais de estudante e de gratuidade também são aceitos.
      en: The cities' student and free-travel cards are also accepted.
  url: https://www.ce.gov.br/metrofor/bilhetagem-eletronica-no-cariri/
  source: cariri-card
