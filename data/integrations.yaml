# One entry per direction. The source gives the prices; `minutes` is this project's estimate.

- from: { line: sul, station: parangaba }
  to: { line: nordeste, station: parangaba }
  minutes: 2
  priceCents: 0
  source: rider-portal

- from: { line: nordeste, station: parangaba }
  to: { line: sul, station: parangaba }
  minutes: 2
  priceCents: 360
  source: rider-portal

- from: { line: nordeste, station: expedicionarios }
  to: { line: aeroporto, station: expedicionarios }
  minutes: 3
  priceCents: 0
  source: rider-portal

- from: { line: aeroporto, station: expedicionarios }
  to: { line: nordeste, station: expedicionarios }
  minutes: 3
  priceCents: 0
  source: rider-portal

- from: { line: sul, station: chico-da-silva }
  to: { line: oeste, station: moura-brasil }
  minutes: 5
  priceCents: 100
  source: rider-portal

- from: { line: oeste, station: moura-brasil }
  to: { line: sul, station: chico-da-silva }
  minutes: 5
  priceCents: 360
  source: rider-portal

# The two Sobral lines are timed to the same minute here. Nothing says that one waits for the other.
- from: { line: sobral-norte, station: campo-dos-velhos }
  to: { line: sobral-sul, station: campo-dos-velhos }
  minutes: 0
  priceCents: 0
  source: rider-portal

- from: { line: sobral-sul, station: campo-dos-velhos }
  to: { line: sobral-norte, station: campo-dos-velhos }
  minutes: 0
  priceCents: 0
  source: rider-portal
