import boxes from './es/boxes.json';
import common from './es/common.json';
import csv from './es/csv.json';
import labels from './es/labels.json';
import legal from './es/legal.json';
import printing from './es/printing.json';
import pro from './es/pro.json';
import scan from './es/scan.json';
import search from './es/search.json';
import settings from './es/settings.json';
import sync from './es/sync.json';

export const es = {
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
