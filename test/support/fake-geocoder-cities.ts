interface FakeCity {
  isoCountryCode: string;
  district: string;
  /** Real street names. The fake lays them out as parallel west-east lines. */
  streets: string[];
}

const defineCity = (isoCountryCode: string, district: string, streets: string): FakeCity => ({
  isoCountryCode,
  district,
  streets: streets.split(', '),
});

/** By network id. */
export const FAKE_CITIES: Record<string, FakeCity> = {
  barcelona: defineCity(
    'ES',
    'Eixample',
    'Passeig de Gràcia, Carrer de València, Carrer de Mallorca, Carrer de Provença, Avinguda Diagonal, Carrer de Balmes, Carrer de la Marina, Carrer de Pau Claris, Carrer d’Aragó, Rambla de Catalunya',
  ),
  madrid: defineCity(
    'ES',
    'Centro',
    'Calle Mayor, Gran Vía, Calle de Fuencarral, Calle de Atocha, Calle de Alcalá',
  ),
  valencia: defineCity(
    'ES',
    'Ciutat Vella',
    'Carrer de la Pau, Carrer de Quart, Carrer de Xàtiva, Carrer de Colón',
  ),
  paris: defineCity(
    'FR',
    'Les Halles',
    'Rue de Rivoli, Rue Saint-Honoré, Rue Réaumur, Boulevard Voltaire, Boulevard Saint-Germain',
  ),
  lyon: defineCity(
    'FR',
    'Presqu’île',
    'Rue de la République, Rue Mercière, Cours Lafayette, Rue Victor Hugo',
  ),
  marseille: defineCity(
    'FR',
    'Notre-Dame du Mont',
    'Rue de Rome, La Canebière, Avenue du Prado, Rue Paradis',
  ),
  milan: defineCity('IT', 'Centro Storico', 'Via Dante, Via Brera, Corso Buenos Aires, Via Torino'),
  oslo: defineCity('NO', 'Sentrum', 'Storgata, Torggata, Bogstadveien, Karl Johans gate'),
  'new-york': defineCity(
    'US',
    'Manhattan',
    'Broadway, Park Avenue South, Fifth Avenue, West 23rd Street, East 14th Street',
  ),
  chicago: defineCity(
    'US',
    'The Loop',
    'West Madison Street, West Randolph Street, North Michigan Avenue, South State Street',
  ),
  'san-francisco': defineCity(
    'US',
    'Civic Center',
    'Market Street, Geary Street, Valencia Street, Mission Street',
  ),
  washington: defineCity(
    'US',
    'Foggy Bottom',
    'Pennsylvania Avenue NW, K Street NW, Connecticut Avenue NW, Constitution Avenue NW',
  ),
  montreal: defineCity(
    'CA',
    'Le Plateau-Mont-Royal',
    'Avenue du Mont-Royal, Rue Saint-Denis, Rue Sherbrooke, Rue Rachel',
  ),
  toronto: defineCity(
    'CA',
    'Old Toronto',
    'College Street, Bloor Street West, Queen Street West, Dundas Street West',
  ),
  'mexico-city': defineCity(
    'MX',
    'Roma Norte',
    'Avenida Álvaro Obregón, Paseo de la Reforma, Calle Durango, Avenida Ámsterdam',
  ),
};
