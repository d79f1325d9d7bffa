export interface Network {
  /** Scopes stored records, so it never changes once released. */
  id: string;
  /** The English name. Show `getCityName` to riders. */
  city: string;
  /** The name in each app language that spells it differently. */
  cityTranslations?: Partial<Record<string, string>>;
  name: string;
  center: { lat: number; lon: number };
  discoveryUrl: string;
}

export const DEFAULT_NETWORK: Network = {
  id: 'barcelona',
  city: 'Barcelona',
  cityTranslations: { fr: 'Barcelone' },
  name: 'Bicing',
  center: { lat: 41.3874, lon: 2.1686 },
  discoveryUrl: 'https://barcelona.publicbikesystem.net/customer/gbfs/v3.0/gbfs.json',
};

/** Discovery URLs come from the systems.csv catalog of MobilityData. */
export const NETWORKS: readonly Network[] = [
  DEFAULT_NETWORK,
  {
    id: 'madrid',
    city: 'Madrid',
    name: 'bicimad',
    center: { lat: 40.4168, lon: -3.7038 },
    discoveryUrl: 'https://madrid.publicbikesystem.net/customer/gbfs/v3.0/gbfs.json',
  },
  {
    id: 'valencia',
    city: 'Valencia',
    cityTranslations: { ca: 'València', fr: 'Valence' },
    name: 'Valenbisi',
    center: { lat: 39.4699, lon: -0.3763 },
    discoveryUrl: 'https://api.cyclocity.fr/contracts/valence/gbfs/v3/gbfs.json',
  },
  {
    id: 'paris',
    city: 'Paris',
    cityTranslations: { es: 'París', ca: 'París' },
    name: 'Vélib’ Métropole',
    center: { lat: 48.8584, lon: 2.3439 },
    discoveryUrl:
      'https://velib-metropole-opendata.smovengo.cloud/opendata/Velib_Metropole/gbfs.json',
  },
  {
    id: 'lyon',
    city: 'Lyon',
    cityTranslations: { ca: 'Lió' },
    name: 'Vélo’v',
    center: { lat: 45.764, lon: 4.8357 },
    discoveryUrl: 'https://api.cyclocity.fr/contracts/lyon/gbfs/v3/gbfs.json',
  },
  {
    id: 'marseille',
    city: 'Marseille',
    cityTranslations: { es: 'Marsella', ca: 'Marsella' },
    name: 'levélo',
    center: { lat: 43.2908, lon: 5.3878 },
    discoveryUrl: 'https://gbfs.omega.fifteen.eu/gbfs/3.0/marseille/en/gbfs.json',
  },
  {
    id: 'milan',
    city: 'Milan',
    cityTranslations: { es: 'Milán', ca: 'Milà' },
    name: 'BikeMi',
    center: { lat: 45.4655, lon: 9.1865 },
    discoveryUrl: 'https://gbfs.urbansharing.com/bikemi.com/gbfs.json',
  },
  {
    id: 'oslo',
    city: 'Oslo',
    name: 'Oslo Bysykkel',
    center: { lat: 59.9204, lon: 10.7476 },
    discoveryUrl: 'https://gbfs.urbansharing.com/oslobysykkel.no/gbfs.json',
  },
  {
    id: 'new-york',
    city: 'New York',
    cityTranslations: { es: 'Nueva York', ca: 'Nova York' },
    name: 'Citi Bike',
    center: { lat: 40.7359, lon: -73.9911 },
    discoveryUrl: 'https://gbfs.citibikenyc.com/gbfs/2.3/gbfs.json',
  },
  {
    id: 'chicago',
    city: 'Chicago',
    name: 'Divvy',
    center: { lat: 41.8819, lon: -87.6278 },
    discoveryUrl: 'https://gbfs.divvybikes.com/gbfs/2.3/gbfs.json',
  },
  {
    id: 'san-francisco',
    city: 'San Francisco',
    name: 'Lyft Bike',
    center: { lat: 37.7793, lon: -122.4193 },
    discoveryUrl: 'https://gbfs.lyftbikes.com/gbfs/2.3/gbfs.json',
  },
  {
    id: 'washington',
    city: 'Washington',
    name: 'Capital Bikeshare',
    center: { lat: 38.8997, lon: -77.0466 },
    discoveryUrl: 'https://gbfs.capitalbikeshare.com/gbfs/2.3/gbfs.json',
  },
  {
    id: 'montreal',
    city: 'Montréal',
    cityTranslations: { es: 'Montreal', ca: 'Mont-real' },
    name: 'BIXI',
    center: { lat: 45.5257, lon: -73.5822 },
    discoveryUrl: 'https://gbfs.velobixi.com/gbfs/2-2/gbfs.json',
  },
  {
    id: 'toronto',
    city: 'Toronto',
    name: 'Bike Share Toronto',
    center: { lat: 43.6617, lon: -79.3926 },
    discoveryUrl: 'https://toronto.publicbikesystem.net/customer/gbfs/v3.0/gbfs.json',
  },
  {
    id: 'mexico-city',
    city: 'Mexico City',
    cityTranslations: { es: 'Ciudad de México', ca: 'Ciutat de Mèxic', fr: 'Mexico' },
    name: 'Ecobici',
    center: { lat: 19.4128, lon: -99.1673 },
    discoveryUrl: 'https://gbfs.mex.lyftbikes.com/gbfs/gbfs.json',
  },
];
