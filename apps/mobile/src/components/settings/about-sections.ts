import type { Credit } from '@allergy-forecast/core';

interface AboutSection {
  title: string;
  text: string;
  links?: Credit[];
}

export const ABOUT_SECTIONS: AboutSection[] = [
  {
    title: 'How the score is made',
    text: 'Each hour starts at 10. The worst of your allergens takes off 2 points for each level, from low to very high, and polluted air takes off up to 4. From 8 is Safe, from 4 is Caution, and below that is Avoid. A missing figure takes nothing off, so such a score is marked as partial.',
  },
  {
    title: 'The figures are modelled',
    text: 'They come from a model of the atmosphere, not from a monitor near you, and each covers about 11 km in Europe or 45 km elsewhere. The AQI is on the US scale. In Europe it is worked out from PM2.5 alone. In the USA it is the provider’s figure, which lags a sudden change such as smoke.',
  },
  {
    title: 'Where pollen is not forecast',
    text: 'There is no pollen forecast for the USA, the Canaries, the Azores or the far east of Europe, and none anywhere for the fifth day. There the score goes by the air alone, and says so.',
  },
  {
    title: 'Other causes',
    text: 'Only six pollens are tracked. Others, such as hazel, ash, oak and cypress, can cause symptoms, as can mould, dust and colds. Neither the score nor Insights is a medical test.',
  },
  {
    title: 'What leaves the phone',
    text: 'Only the forecast request. It holds your place, rounded to about 11 km, and like any request it shows the provider your internet address. It is the same whatever your allergens. There is no account, advertising or tracking.',
  },
  {
    title: 'The diary has no backup',
    text: 'It is stored on this device only. Removing the app, deleting its data or losing the phone loses the diary.',
  },
  {
    title: 'Credits',
    text: 'Forecasts are by Open-Meteo and contain modified Copernicus Atmosphere Monitoring Service information, which this app processes further. Neither the European Commission nor ECMWF is responsible for any use of it. Places are from GeoNames. Both data sets are under CC BY 4.0.',
    links: [
      { name: 'Open-Meteo', url: 'https://open-meteo.com/' },
      { name: 'Copernicus', url: 'https://atmosphere.copernicus.eu/' },
      { name: 'GeoNames', url: 'https://www.geonames.org/' },
      { name: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' },
    ],
  },
];
