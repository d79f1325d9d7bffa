import { normalizeNameCase } from '@/lib/gbfs/station-name';

test.each([
  ['GRAN VIA DE LES CORTS CATALANES, 12', 'Gran Via de les Corts Catalanes, 12'],
  ['C/ NÀPOLS, 8', 'C/ Nàpols, 8'],
  ['C/ DEL CLOT I LA SAGRERA', 'C/ del Clot i la Sagrera'],
  ['LA SAGRERA', 'La Sagrera'],
  ['PG. DE COLOM (LES RAMBLES)', 'Pg. de Colom (Les Rambles)'],
  ["RAMBLA DE L'ONZE DE SETEMBRE", "Rambla de l'Onze de Setembre"],
  ['COMTE D´URGELL, 5', 'Comte d´Urgell, 5'],
  ["L'ILLA", "L'Illa"],
  ["ST JOHN'S / O'CONNOR", "St John's / O'Connor"],
  ['AV. PARAL·LEL, 9', 'Av. Paral·lel, 9'],
  ['AV. PARAL.LEL, 9', 'Av. Paral.lel, 9'],
  ['AV.DIAGONAL/JOAN XXIII', 'Av.Diagonal/Joan XXIII'],
  ['PONTEVEDRA, 5B (D)', 'Pontevedra, 5B (D)'],
  ['SANT ANTONI Mª CLARET', 'Sant Antoni Mª Claret'],
  ['AIX-EN-PROVENCE', 'Aix-en-Provence'],
  ['PALAIS - LE MUSÉE', 'Palais - Le Musée'],
  ['C/ GIRONA, 7 (xamfrà)', 'C/ Girona, 7 (xamfrà)'],
  ['PG. MARíTIM, 3', 'Pg. Marítim, 3'],
  ['CALLE Y, 3', 'Calle Y, 3'],
])('converts %s to %s', (name, expected) => {
  expect(normalizeNameCase(name)).toBe(expected);
});

test.each(['MoMA / de Maisonneuve NW', 'HEC (campus)', 'E 20 St & FDR Dr'])('keeps %s', (name) => {
  expect(normalizeNameCase(name)).toBe(name);
});
