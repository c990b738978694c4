# When a bike may go on board. A line that is not listed has no published rule.

- lines: [sul, nordeste]
  allowedHours:
    - { weekdays: [mon, tue, wed, thu, fri], windows: ['09:00-15:00', '20:00-close'] }
    - { weekdays: [sat], windows: ['15:00-close'] }
  note:
    pt: Até 4 bicicletas por trem. Elétricas e de carga não podem embarcar. Segundo uma reportagem de 2022, bicicleta não pode usar os elevadores.
    en: Up to 4 bikes per train. Electric and cargo bikes may not board. According to a 2022 press report, bikes may not use the elevators.
  source: bike-regulation

- lines: [sobral-norte, sobral-sul]
  allowedHours:
    - { weekdays: [mon, tue, wed, thu, fri], windows: ['09:00-16:30', '19:00-23:00'] }
    - { weekdays: [sat], windows: ['13:00-close'] }
  note:
    pt: Até 2 bicicletas por trem. Elétricas e de carga não podem embarcar.
    en: Up to 2 bikes per train. Electric and cargo bikes may not board.
  source: bike-news
