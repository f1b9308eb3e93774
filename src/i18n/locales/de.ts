import boxes from './de/boxes.json';
import common from './de/common.json';
import csv from './de/csv.json';
import labels from './de/labels.json';
import legal from './de/legal.json';
import printing from './de/printing.json';
import pro from './de/pro.json';
import scan from './de/scan.json';
import search from './de/search.json';
import settings from './de/settings.json';
import sync from './de/sync.json';

export const de = {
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
