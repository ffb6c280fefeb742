import type { PropsWithChildren } from 'react';
import { errorText } from '../../i18n/error-text';
import { Inline, Stack } from '../ui/Layout';
import { Text, UserText } from '../ui/Text';
import { INKS, StepButton, type FileStep, type Ground } from './TransferDisc';

export const FileFailure = ({ error, ground }: { error: unknown; ground: Ground }) =>
  error ? (
    <Text role="alert" size="small" weight="medium" color={INKS[ground].error}>
      {errorText(error)}
    </Text>
  ) : null;

interface FileCardProps extends PropsWithChildren {
  name: string;
  detail: string;
  step: FileStep;
  ground: Ground;
}

export const FileCard = ({ name, detail, step, ground, children }: FileCardProps) => (
  <Inline>
    <StepButton step={step} ground={ground} />
    <Stack grow style={{ gap: 0 }}>
      <UserText inline weight="medium" color={INKS[ground].text} numberOfLines={4}>
        {name}
      </UserText>
      <Text size="small" color={INKS[ground].faint}>
        {detail}
      </Text>
    </Stack>
    {children}
  </Inline>
);
