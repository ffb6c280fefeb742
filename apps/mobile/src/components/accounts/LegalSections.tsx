import type { LegalNotice } from '@kosher/types/consents';
import { currentLanguage } from '../../i18n';
import { Stack } from '../ui/Layout';
import { Text } from '../ui/Text';

export function LegalSections({ sections }: { sections: LegalNotice['sections'] }) {
  const language = currentLanguage();
  return sections.map(({ title, body }) => (
    <Stack key={title.en} gap="xs">
      <Text role="heading" aria-level={3} weight="bold">
        {title[language]}
      </Text>
      <Text selectable color="muted">
        {body[language]}
      </Text>
    </Stack>
  ));
}
