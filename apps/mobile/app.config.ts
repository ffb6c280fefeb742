import type { ExpoConfig } from 'expo/config';

export default {
  name: 'Kosher Social',
  slug: 'kosher-social',
  scheme: 'koshersocial',
  web: { output: 'single', lang: 'he' },
} satisfies ExpoConfig;
