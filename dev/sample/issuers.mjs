/** Letterheads. An `emblem` is relative SVG path data within 36 × 36 points. */
export const ISSUERS = {
  corvane: {
    name: 'CORVANE SHIPYARDS LTD',
    address:
      'Graving Dock Road, Port Ellery PE4 2QD · Shipbuilders since 1911 · corvane.example',
    color: '#17405f',
    emblem: 'm0 22h36l-8 14h-20zm16 -3v-19l14 19zm-3 0v-13l-9 13z',
  },
  halvard: {
    name: 'HALVARD MARINE AS',
    address:
      'Strandkaien 14, 5013 Skarvik · Offshore service vessels · halvard.example',
    color: '#0d5c5a',
    emblem: 'm0 0h9v14l18 -6v-8h9v36h-9v-18l-18 6v12h-9z',
  },
  register: {
    name: 'NORTHERN REGISTER OF SHIPPING',
    address: 'Port Ellery Survey Station, 2 Custom House Quay',
    color: '#26262b',
    emblem: 'm18 0l5 13l13 5l-13 5l-5 13l-5 -13l-13 -5l13 -5z',
  },
  veltra: {
    name: 'VELTRA PROPULSION BV',
    address:
      'Havenweg 80, Oosterdam · Thrusters, gears and controls · veltra.example',
    color: '#a8431c',
    emblem: 'm0 0h10l8 22l8 -22h10l-14 36h-8z',
  },
  visser: {
    name: 'VISSER & LUND',
    address:
      'Consulting marine engineers and metallurgists · 9 Ropewalk, Oosterdam',
    color: '#3d3a6b',
    emblem: 'm0 0h16v16h-16zm20 20h16v16h-16zm0 -4v-16l16 16z',
  },
  tessaly: {
    name: 'TESSALY SURETY PLC',
    address: 'Bonds and Guarantees Department · 1 Exchange Court, London',
    color: '#5c1f2e',
    emblem: 'm2 0h32v18q0 12 -16 18q-16 -6 -16 -18z',
  },
  harbour: {
    name: 'PORT ELLERY HARBOUR TRUST',
    address: 'Harbour Master’s Office, North Pier, Port Ellery',
    color: '#1f4d8a',
    emblem: 'm14 0h8l5 30h9v6h-36v-6h9z',
  },
};
