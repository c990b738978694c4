import { defineMessages } from '@/core/i18n/messages';

export const mapMessages = defineMessages({
  en: {
    map: 'Map of the lines and stations',
    attribution: '© OpenStreetMap · GSHHG',
    expandSheet: 'Expand the details panel',
    collapseSheet: 'Show the map',
  },
  pt: {
    map: 'Mapa das linhas e estações',
    attribution: '© OpenStreetMap · GSHHG',
    expandSheet: 'Expandir o painel de detalhes',
    collapseSheet: 'Mostrar o mapa',
  },
});
