import boxes from './en/boxes.json';
import common from './en/common.json';
import csv from './en/csv.json';
import labels from './en/labels.json';
import legal from './en/legal.json';
import printing from './en/printing.json';
import pro from './en/pro.json';
import scan from './en/scan.json';
import search from './en/search.json';
import settings from './en/settings.json';
import sync from './en/sync.json';

export const en = {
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
