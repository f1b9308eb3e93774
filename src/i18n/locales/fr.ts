import boxes from './fr/boxes.json';
import common from './fr/common.json';
import csv from './fr/csv.json';
import labels from './fr/labels.json';
import legal from './fr/legal.json';
import printing from './fr/printing.json';
import pro from './fr/pro.json';
import scan from './fr/scan.json';
import search from './fr/search.json';
import settings from './fr/settings.json';
import sync from './fr/sync.json';

export const fr = {
  boxes,
  common,
  csv,
  labels,
  legal,
  printing,
  pro,
  scan,
  search,
  settings,
  sync,
};
