import actions from './actions.json';
import arrival from './arrival.json';
import cities from './cities.json';
import common from './common.json';
import directions from './directions.json';
import favorites from './favorites.json';
import map from './map.json';
import position from './position.json';
import search from './search.json';
import settings from './settings.json';
import stations from './stations.json';
import widgets from './widgets.json';

export const fr = {
  actions,
  arrival,
  cities,
  common,
  directions,
  favorites,
  map,
  position,
  search,
  settings,
  stations,
  widgets,
};
