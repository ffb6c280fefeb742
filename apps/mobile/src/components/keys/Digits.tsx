import { inGroups } from '@kosher/crypto/digits';
import { StyleSheet } from 'react-native';
import { Card } from '../ui/Card';
import { UserText } from '../ui/Text';

interface DigitsProps {
  digits: string;
  label: string;
  groupSize: number;
  groupsPerLine: number;
}

export const spaced = (digits: string, groupSize: number) => inGroups(digits, groupSize).join(' ');

/** A long number laid out for copying by hand or reading aloud. It runs left to right in both languages. */
export function Digits({ digits, label, groupSize, groupsPerLine }: DigitsProps) {
  const lines = inGroups(digits, groupSize * groupsPerLine).map((line) => spaced(line, groupSize));
  return (
    <Card role="group" aria-label={label}>
      <UserText center selectable size="title" weight="bold" style={styles.digits}>
        {lines.join('\n')}
      </UserText>
    </Card>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'], letterSpacing: 1 } });
