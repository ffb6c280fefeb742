import { later, type AppArea } from '../area';

declare module '../../destinations' {
  interface Destinations {
    Moderation: undefined;
    WordList: undefined;
    Verdict: { id: string };
  }
}

const rows = () => import('../../screens/moderation/ModerationRows');

export const moderationArea: AppArea = {
  screens: {
    Moderation: { path: 'moderation', component: later(() => import('../../screens/moderation/Queue'), 'Queue') },
    WordList: {
      path: 'moderation/words',
      component: later(() => import('../../screens/moderation/WordList'), 'WordList'),
    },
    Verdict: { path: 'verdicts/:id', component: later(() => import('../../screens/moderation/Verdict'), 'Verdict') },
  },
  slots: { moreRows: later(rows, 'ModerationRow'), profileOptions: later(rows, 'ReportProfileRow') },
  bellTargets: { verdict: (navigation, { targetId }) => navigation.navigate('Verdict', { id: targetId }) },
};
