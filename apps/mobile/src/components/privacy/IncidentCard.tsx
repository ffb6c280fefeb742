import type { PropsWithChildren } from 'react';
import { dateAndTime } from '../../i18n/format';
import { Card } from '../ui/Card';
import { Text, UserText } from '../ui/Text';

interface Incident {
  title: string;
  description: string;
  createdAt: string;
}

export const IncidentCard = ({ incident, children }: PropsWithChildren<{ incident: Incident }>) => (
  <Card>
    <UserText inline weight="bold">
      {incident.title}
    </UserText>
    <Text size="small" color="muted">
      {dateAndTime(incident.createdAt)}
    </Text>
    <UserText>{incident.description}</UserText>
    {children}
  </Card>
);
