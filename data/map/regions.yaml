# The tiles cover each region's `bounds`: [west, south, east, north].
# A town's position is where its name is printed, clear of the lines. It is not the town's centre.
source:
  label: Town names from IBGE; label positions are model-labelled
  checkedAt: 2027-01
regions:
  - name: Fortaleza
    bounds: [-39.02, -4.25, -38.1, -3.2]
    towns:
      - { name: Fortaleza, lat: -3.815, lon: -38.5 }
      - { name: Caucaia, lat: -3.705, lon: -38.69 }
      - { name: Maracanaú, lat: -3.868, lon: -38.66 }
      - { name: Pacatuba, lat: -3.935, lon: -38.61 }
  - name: Sobral
    bounds: [-40.7, -4.03, -40, -3.34]
    towns:
      - { name: Sobral, lat: -3.706, lon: -40.352 }
  - name: Cariri
    bounds: [-39.74, -7.57, -38.97, -6.87]
    towns:
      - { name: Crato, lat: -7.25, lon: -39.405 }
      - { name: Juazeiro do Norte, lat: -7.242, lon: -39.315 }
