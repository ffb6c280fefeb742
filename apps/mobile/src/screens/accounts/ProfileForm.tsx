import { ACCOUNT_TYPES } from '@kosher/types/users';
import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AreaAndSabbath } from '../../components/accounts/AreaAndSabbath';
import { Slot } from '../../components/Slot';
import { Button } from '../../components/ui/Button';
import { Card, Section } from '../../components/ui/Card';
import { Chips } from '../../components/ui/Chips';
import { FormField } from '../../components/ui/FormField';
import { SwitchRow } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { FailureNote } from '../../components/ui/States';
import type { ProfileDraft } from '../../hooks/accounts/profile-form';

interface ProfileFormProps extends PropsWithChildren {
  title: string;
  draft: ProfileDraft;
  actions?: ReactNode;
}

export function ProfileForm({ title, draft: { form, saving, save }, actions, children }: ProfileFormProps) {
  const { t } = useTranslation();
  const { control } = form;
  const values = form.watch();
  const set = (change: Partial<typeof values>) =>
    form.reset(
      { ...form.getValues(), ...change },
      { keepDefaultValues: true, keepErrors: true, keepIsSubmitted: true },
    );

  // Kept aside while the account type is regular, so that switching back loses nothing.
  const businessDraft = useRef(values.business ?? { businessName: '', category: '', phone: '', website: '' });
  function setType(type: typeof values.type) {
    businessDraft.current = values.business ?? businessDraft.current;
    set({ type, business: type === 'business' ? businessDraft.current : null });
  }

  const footer = (
    <>
      <FailureNote error={saving.error} />
      <Button label={t('common.save')} busy={saving.isPending} onPress={save} />
    </>
  );
  const types = ACCOUNT_TYPES.map((value) => ({ value, label: t(`accounts.${value}`) }));
  const { displayName: name, avatarKey } = values;

  return (
    <Screen title={title} actions={actions} footer={footer}>
      <Card>
        <Slot of="avatarPicker" props={{ name, avatarKey, onChange: (picked) => set({ avatarKey: picked }) }} />
        <FormField
          control={control}
          name="displayName"
          label={t('accounts.displayName')}
          hint={t('accounts.displayNameHint')}
          autoComplete="name"
        />
      </Card>
      <Section padded title={t('accounts.accountType')}>
        <Chips label={t('accounts.accountType')} options={types} value={values.type} onChange={setType} />
        {values.type === 'business' && (
          <>
            <FormField control={control} name="business.businessName" label={t('accounts.businessName')} />
            <FormField control={control} name="business.category" label={t('accounts.category')} />
            <FormField control={control} name="business.phone" label={t('accounts.phone')} inputMode="tel" />
            <FormField
              control={control}
              name="business.website"
              label={t('accounts.website')}
              inputMode="url"
              autoCapitalize="none"
            />
          </>
        )}
      </Section>
      <AreaAndSabbath value={values} onChange={set} />
      <Section title={t('accounts.privacy')}>
        <SwitchRow
          icon="lock-closed-outline"
          label={t('accounts.private')}
          detail={t('accounts.privateHint')}
          value={values.isPrivate}
          onChange={(isPrivate) => set({ isPrivate })}
        />
      </Section>
      {children}
    </Screen>
  );
}
