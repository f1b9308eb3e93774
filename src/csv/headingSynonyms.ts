import type { ImportField } from '../database/import/importRow';

/** The description headings of a file that has one row for each item. */
export const ITEM_HEADINGS = [
  'item',
  'item name',
  'Gegenstand',
  'Artikel',
  'objeto',
  'artículo',
  'objet',
  'article',
];

/**
 * The headings of each field in English, German, Spanish and French, as groups in descending
 * priority. Case, accents, spacing and punctuation are ignored.
 */
// prettier-ignore
export const HEADING_SYNONYMS: Record<ImportField, string[][]> = {
  name: [
    [
      'name', 'box name',
      'Kistenname', 'Kartonname',
      'nombre', 'nombre de caja', 'nombre de la caja',
      'nom', 'nom de la boîte', 'nom du carton',
    ],
    [
      'box', 'carton', 'container', 'tote', 'title',
      'Kiste', 'Karton', 'Umzugskarton', 'Bezeichnung', 'Titel',
      'caja', 'título',
      'boîte', 'caisse', 'titre',
    ],
    [
      'box number', 'box no', 'box nr', 'box id', 'box label',
      'Kistennummer', 'Kiste Nr', 'Kisten-Nr', 'Kartonnummer', 'Karton Nr',
      'número de caja', 'nº de caja', 'nº caja',
      'numéro de boîte', 'numéro de carton', 'n° de boîte', 'n° de carton', 'n° carton',
    ],
    ['number', 'no', 'Nummer', 'Nr', 'número', 'n°'],
  ],
  space: [
    ['space', 'space name', 'Standort', 'espacio', 'espace'],
    [
      'home', 'house', 'property', 'building', 'site',
      'Haus', 'Wohnung', 'Gebäude',
      'casa', 'vivienda', 'edificio',
      'maison', 'logement', 'bâtiment',
    ],
  ],
  location: [
    ['location', 'location name', 'Bereich', 'ubicación', 'emplacement'],
    [
      'room', 'area', 'place', 'zone', 'storage location', 'destination', 'destination room',
      'Raum', 'Zimmer', 'Ort', 'Lagerort', 'Zielraum',
      'habitación', 'cuarto', 'estancia', 'lugar', 'zona',
      'pièce', 'salle', 'lieu',
    ],
  ],
  shelf: [
    ['shelf', 'Fach', 'estante', 'étagère'],
    [
      'shelf number', 'shelf no', 'rack', 'position', 'spot',
      'Regal', 'Regalfach', 'Platz',
      'estantería', 'balda', 'repisa', 'posición',
      'rayon', 'rayonnage', 'casier',
    ],
  ],
  description: [
    [
      'description', 'contents', 'content', 'box contents', 'contents/description',
      'Beschreibung', 'Inhalt',
      'descripción', 'contenido',
      'contenu',
    ],
    [
      ...ITEM_HEADINGS,
      'items', 'what’s inside', 'Gegenstände', 'objetos', 'artículos', 'objets', 'articles',
    ],
  ],
  notes: [
    ['notes', 'note', 'Notizen', 'Notiz', 'notas', 'nota'],
    [
      'comments', 'comment', 'remarks',
      'Bemerkungen', 'Bemerkung', 'Anmerkungen', 'Anmerkung', 'Kommentar',
      'comentarios', 'comentario', 'observaciones',
      'remarques', 'remarque', 'commentaires', 'commentaire',
    ],
  ],
};

/** The synonyms that are also common as a title or as a cell value, such as "No" under "Fragile". */
// prettier-ignore
export const COMMON_VALUES = [
  'box', 'carton', 'container', 'tote', 'title', 'no', 'home', 'house', 'shelf', 'rack', 'notes',
  'Kiste', 'Karton', 'Umzugskarton', 'Titel', 'Haus', 'Wohnung', 'Regal', 'Notizen',
  'caja', 'título', 'casa', 'estante', 'estantería', 'notas',
  'boîte', 'caisse', 'titre', 'maison', 'étagère',
];
