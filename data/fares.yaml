# One entry per line, in cents. `maxChangeCents` is the largest note that the ticket office breaks.

sul:
  fullCents: 360
  halfCents: 180
  paymentMethods: [cash, pix, metrofor_card]
  maxChangeCents: 5000
  note:
    pt: Nas quatro estações subterrâneas falta sinal de celular, e o Pix pode não funcionar.
    en: The four underground stations lack mobile signal, so Pix may not work there.
  source: fares
oeste:
  fullCents: 100
  halfCents: 50
  paymentMethods: [cash]
  maxChangeCents: 2000
  source: fares
nordeste:
  fullCents: 0
  halfCents: 0
  paymentMethods: []
  note: &provisional
    pt: A gratuidade é provisória.
    en: Free travel is provisional.
  source: fares
aeroporto:
  fullCents: 0
  halfCents: 0
  paymentMethods: []
  note: *provisional
  source: rider-portal
sobral-norte: &sobral
  fullCents: 100
  halfCents: 50
  paymentMethods: [cash, metrofor_card]
  maxChangeCents: 2000
  source: fares
sobral-sul: *sobral
cariri:
  fullCents: 100
  halfCents: 50
  paymentMethods: [electronic_card]
  note:
    pt: Desde novembro de 2026 o pagamento é com cartão, que não é vendido nas estações.
    en: Since November 2026 you pay by card, which the stations do not sell.
  source: fares
