/** The layers of the bundled tiles. All but `sea` and `towns` need an OpenStreetMap extract. */
export type TileLayerName =
  'sea' | 'towns' | 'lakes' | 'rivers' | 'major-streets' | 'minor-streets';
