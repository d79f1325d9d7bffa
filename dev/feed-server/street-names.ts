import type { Network } from '@/constants/networks';

export interface StreetNames {
  /** Streets that run parallel to the main axis of the grid. */
  rows: string[];
  columns: string[];
  /** Appended to a few names, which makes them as long as real ones. */
  landmarks: string[];
  formatAddress(street: string, houseNumber: number): string;
}

const splitNames = (names: string): string[] => names.split(/;\s+/);
const formatNumberLast = (street: string, houseNumber: number): string =>
  `${street}, ${houseNumber}`;
const formatNumberFirst = (street: string, houseNumber: number): string =>
  `${houseNumber} ${street}`;

const CATALAN: StreetNames = {
  rows: splitNames(`Casp; Gran Via de les Corts Catalanes; Consell de Cent; València; Provença;
    Còrsega; Indústria; Travessera de Gràcia; Av. Diagonal; Ramón y Cajal; Camèlies;
    Ronda del General Mitre; Pg. de la Bonanova; Av. de la Mare de Déu de Montserrat; Ramon Turró;
    Pujades; Pallars; Almogàvers; Ausiàs Marc`),
  columns: splitNames(`Pg. de Gràcia; Roger de Llúria; Girona; Pg. de Sant Joan; Nàpols; Sardenya;
    Lepant; Castillejos; Dos de Maig; Bac de Roda; Espronceda; Selva de Mar; Rambla de Prim;
    Joan Güell; Numància; Tarragona; Av. del Paral·lel; Entença; Calàbria; Comte d’Urgell;
    Muntaner; Balmes`),
  landmarks: splitNames('Mercat Municipal; Estació de Rodalies; Biblioteca; Centre Cívic'),
  formatAddress: formatNumberLast,
};

const SPANISH: StreetNames = {
  rows: splitNames('Av. de la Constitución; Colón; Cervantes; San Martín; Paseo de la Alameda'),
  columns: splitNames('Príncipe de Vergara; Goya; Núñez de Balboa; Bolívar; Av. de América; Sol'),
  landmarks: splitNames('Mercado Central; Estación de Autobuses'),
  formatAddress: formatNumberLast,
};

const FRENCH: StreetNames = {
  rows: splitNames('rue de la République; bd Voltaire; rue Émile Zola; av. du Maréchal Foch'),
  columns: splitNames('rue Pasteur; av. Jean Jaurès; rue des Écoles; rue Saint-Denis; rue Molière'),
  landmarks: splitNames('Hôtel de Ville; Médiathèque'),
  formatAddress: formatNumberFirst,
};

const ITALIAN: StreetNames = {
  rows: splitNames('Corso Vittorio Emanuele II; Via Dante; Viale della Libertà; Via Manzoni'),
  columns: splitNames('Via Garibaldi; Corso Venezia; Via Niccolò Machiavelli; Via Torino'),
  landmarks: splitNames('Università; Stazione'),
  formatAddress: formatNumberLast,
};

const NORWEGIAN: StreetNames = {
  rows: splitNames('Storgata; Bygdøy allé; Thorvald Meyers gate; Kirkeveien; Åkebergveien'),
  columns: splitNames('Tøyengata; Ullevålsveien; Sørkedalsveien; Pilestredet'),
  landmarks: splitNames('T-banestasjon; Bibliotek'),
  formatAddress: (street, houseNumber) => `${street} ${houseNumber}`,
};

const ENGLISH: StreetNames = {
  rows: splitNames('Broadway; Park Ave; Market St; Martin Luther King Jr Blvd; Madison Ave'),
  columns: splitNames('Canal St; Church St; Grand St; Lafayette St; University Ave; Spring St'),
  landmarks: splitNames('Public Library; Transit Center'),
  formatAddress: formatNumberFirst,
};

const STREET_NAMES_BY_NETWORK_ID: Record<string, StreetNames> = {
  barcelona: CATALAN,
  madrid: SPANISH,
  valencia: SPANISH,
  'mexico-city': SPANISH,
  paris: FRENCH,
  lyon: FRENCH,
  marseille: FRENCH,
  montreal: FRENCH,
  milan: ITALIAN,
  oslo: NORWEGIAN,
};

export function getStreetNames(network: Network | null): StreetNames {
  return (network && STREET_NAMES_BY_NETWORK_ID[network.id]) ?? ENGLISH;
}
