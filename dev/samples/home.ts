import {
  createIconLabel,
  createTextLabel,
  QR_LABEL,
  type SampleLocation,
  type SampleSpace,
} from './sampleRecords';

const GARAGE: SampleLocation = {
  name: 'Garage',
  note: 'The metal racks along the back wall.',
  boxes: [
    {
      name: 'Christmas lights',
      shelf: 'Top shelf, left',
      description: 'Tree lights, star, spare bulbs',
      photos: ['christmas-tree', 'glowing-star'],
      label: QR_LABEL,
    },
    {
      name: 'Camping gear',
      shelf: 'Rack B · 2',
      description: 'Tent, stove, two sleeping bags, head torch, tent pegs and the blue tarp',
      notes: 'Gas canister is empty.',
      photos: ['tent', 'flashlight', 'compass'],
      label: createIconLabel('bonfire'),
    },
    {
      name: 'Cables',
      shelf: 'Under the bench',
      description: 'HDMI, chargers, extension lead, USB Type-B cable',
      photos: ['electric-plug'],
    },
  ],
};

const ATTIC: SampleLocation = {
  name: 'Attic',
  note: 'The light switch is left of the hatch.',
  boxes: [
    {
      name: 'Baby keepsakes',
      shelf: 'By the window',
      description: 'First shoes, blanket, teddy',
      photos: ['teddy-bear'],
      label: createTextLabel('BABY THINGS'),
    },
    {
      name: 'Old paperwork',
      shelf: 'Shelf 2',
      description: 'Tax returns, house deeds, school reports',
      notes: 'Expired passports are in the blue folder.',
      photos: ['file-folder'],
      label: QR_LABEL,
    },
    {
      name: 'Ski clothes',
      shelf: 'Shelf 1',
      description: 'Jackets, gloves, goggles',
      photos: ['gloves', 'skis'],
      label: createIconLabel('shirt'),
    },
    {
      name: 'Winter coats',
      shelf: 'Shelf 1',
      description: 'Wool coats, scarves, kids’ snow boots',
      photos: ['scarf'],
      label: createIconLabel('shirt'),
    },
    {
      name: 'Halloween',
      shelf: 'Behind the chimney',
      description: 'Costumes, pumpkin lights, fake cobwebs',
      photos: ['jack-o-lantern'],
      label: QR_LABEL,
    },
  ],
};

const BASEMENT: SampleLocation = {
  name: 'Basement',
  boxes: [
    {
      name: 'Grandma’s china',
      shelf: 'Cupboard, middle',
      description: 'Teapot, six cups and saucers, cake stand',
      notes: 'Fragile. Put nothing on top.',
      photos: ['teapot'],
      label: createTextLabel('KITCHEN 2'),
    },
    {
      name: 'Board games',
      shelf: 'Under the stairs',
      description: 'Chess, dominoes, three jigsaws',
      photos: ['game-die'],
      label: createIconLabel('dice'),
    },
    {
      name: 'Power tools',
      shelf: 'Workbench',
      description: 'Cordless drill, sander, work light, spare batteries',
      photos: ['hammer-and-wrench', 'screwdriver', 'battery', 'light-bulb', 'carpentry-saw'],
      label: QR_LABEL,
    },
    {
      name: 'Paint supplies',
      shelf: 'Workbench',
      description: 'Rollers, masking tape, hallway paint',
      label: createIconLabel('brush'),
    },
    { name: 'Jam jars', shelf: 'Cupboard, bottom', description: '' },
  ],
};

const STORAGE_UNIT: SampleSpace = {
  name: 'Storage unit',
  locations: [
    {
      name: 'Left wall',
      boxes: [
        {
          name: 'University books',
          shelf: 'Pallet 1',
          description: 'Textbooks, thesis, lecture notes',
          photos: ['books'],
          label: QR_LABEL,
        },
        {
          name: 'Beach things',
          shelf: 'Pallet 2',
          description: 'Parasol, snorkels, buckets and spades',
          photos: ['umbrella-on-ground'],
          label: createTextLabel('SUMMER'),
        },
      ],
    },
    { name: 'Right wall', boxes: [] },
  ],
};

export const HOME_SAMPLE: SampleSpace[] = [
  { name: 'Maple Street', locations: [GARAGE, ATTIC, BASEMENT] },
  STORAGE_UNIT,
];

/** Exactly at the free limits. */
export const FREE_SAMPLE: SampleSpace[] = [
  { name: 'Maple Street', locations: [GARAGE, { ...ATTIC, boxes: ATTIC.boxes.slice(0, 2) }] },
];
