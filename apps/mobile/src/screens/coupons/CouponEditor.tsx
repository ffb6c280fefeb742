import { zodResolver } from '@hookform/resolvers/zod';
import { israeliDate } from '@kosher/rules/israeli-date';
import { phoneAsDialled } from '@kosher/rules/phone';
import {
  COUPON_CATEGORIES,
  COUPON_MEDIA,
  couponFieldsOn,
  couponRoutes,
  type Coupon,
  type CouponFields,
  type TypedCoupon,
} from '@kosher/types/coupons';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { dayText } from '../../components/coupons/CouponFacts';
import { Button } from '../../components/ui/Button';
import { Chips } from '../../components/ui/Chips';
import { FieldError } from '../../components/ui/Field';
import { FormField } from '../../components/ui/FormField';
import { Stack } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { FailureNote, Loaded, Note } from '../../components/ui/States';
import { Text } from '../../components/ui/Text';
import { showToast } from '../../components/ui/Toast';
import { useAppNavigation, type ScreenProps } from '../../destinations';
import { useReply, useTask } from '../../hooks/api';
import { useClient, useNow } from '../../hooks/client';
import { COUPON_VIEWS } from '../../hooks/coupons/lists';
import { useLeaveGuard } from '../../hooks/forms';
import { useUploads } from '../../hooks/media/use-uploads';
import { causeText } from '../../i18n/error-text';
import { DayPicker } from '../../platform/day-picker';
import { UploadStrip } from '../media/UploadStrip';

const USUAL_LIFE_MS = 30 * 86_400_000;

const valuesOf = (coupon: Coupon | undefined, now: number): TypedCoupon => ({
  title: coupon?.title ?? '',
  description: coupon?.description ?? '',
  category: coupon?.category ?? 'product',
  priceOriginal: String(coupon?.priceOriginal ?? ''),
  priceDiscounted: String(coupon?.priceDiscounted ?? ''),
  link: coupon?.link ?? '',
  phone: phoneAsDialled(coupon?.phone ?? ''),
  expiresAt: coupon?.expiresAt ?? israeliDate(new Date(now + USUAL_LIFE_MS)),
});

function CouponForm({ coupon }: { coupon?: Coupon }) {
  const { t } = useTranslation();
  const { api } = useClient();
  const navigation = useAppNavigation();
  const now = useNow();
  const today = israeliDate(new Date(now));
  const { control, handleSubmit, formState, trigger } = useForm({
    resolver: zodResolver(couponFieldsOn(today)),
    defaultValues: valuesOf(coupon, now),
  });
  const uploads = useUploads({ ...COUPON_MEDIA, initial: coupon?.media });
  const release = useLeaveGuard(
    formState.isDirty || uploads.busy || String(uploads.keys) !== String(coupon?.mediaKeys ?? []),
  );
  const saving = useTask(
    (fields: CouponFields) =>
      coupon ? api.call(couponRoutes.edit, { ...fields, id: coupon.id }) : api.call(couponRoutes.create, fields),
    {
      refresh: COUPON_VIEWS,
      onError: () => undefined,
      onSuccess({ state }) {
        showToast(t(state === 'pending' ? 'posts.sentForReview' : 'common.saved'));
        release();
        navigation.popTo('MyCoupons');
      },
    },
  );
  const saveAs = (state: CouponFields['state']) => ({
    busy: saving.isPending && saving.variables.state === state,
    disabled: uploads.busy,
    onPress: handleSubmit((fields) => saving.isPending || saving.mutate({ ...fields, mediaKeys: uploads.keys, state })),
  });
  // An error that two fields share sits beside one of them, and goes when the other is mended.
  const recheck = () => void (formState.isSubmitted && setTimeout(() => void trigger()));
  const categories = COUPON_CATEGORIES.map((value) => ({ value, label: t(`coupons.category_${value}`) }));

  return (
    <Screen title={t(coupon ? 'coupons.edit' : 'coupons.create')}>
      <FormField control={control} name="title" label={t('coupons.title')} />
      <FormField control={control} name="description" label={t('coupons.description')} multiline />
      <Controller
        control={control}
        name="category"
        render={({ field }) => (
          <Chips label={t('coupons.category')} options={categories} value={field.value} onChange={field.onChange} />
        )}
      />
      <FormField
        control={control}
        name="priceOriginal"
        label={t('coupons.priceOriginal')}
        inputMode="decimal"
        onChange={recheck}
      />
      <FormField control={control} name="priceDiscounted" label={t('coupons.priceDiscounted')} inputMode="decimal" />
      <Controller
        control={control}
        name="expiresAt"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <Stack gap="xs">
            <Text size="small" weight="medium" color="muted">
              {t('coupons.expiry')}
            </Text>
            <DayPicker
              label={t('coupons.expiry')}
              value={value}
              earliest={today}
              onChange={onChange}
              opener={(open) => (
                <Button kind="secondary" icon="calendar-outline" label={dayText(value)} onPress={open} />
              )}
            />
            <FieldError text={error && causeText(error.message)} />
          </Stack>
        )}
      />
      <FormField
        control={control}
        name="link"
        label={t('coupons.link')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onChange={recheck}
      />
      <FormField
        control={control}
        name="phone"
        label={t('coupons.phone')}
        inputMode="tel"
        hint={t('coupons.contactHint')}
      />
      <UploadStrip uploads={uploads} />
      {uploads.files.length > 0 && <Note icon="shield-checkmark-outline" text={t('posts.mediaWaits')} />}
      {Object.keys(formState.errors).length > 0 && <Note tone="danger" text={t('coupons.fixErrors')} />}
      <FailureNote error={saving.error} />
      <Button label={t('coupons.publish')} {...saveAs('active')} />
      <Button kind="secondary" label={t('coupons.saveDraft')} {...saveAs('draft')} />
    </Screen>
  );
}

function ExistingCoupon({ id }: { id: string }) {
  const { t } = useTranslation();
  const query = useReply(couponRoutes.read, { id });
  // The form reads its values once, so it waits for fresh ones.
  if (query.data && query.isFetchedAfterMount) return <CouponForm coupon={query.data} />;
  return (
    <Screen title={t('coupons.edit')}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}

export const CouponEditor = ({ route }: ScreenProps<'CouponEditor'>) =>
  route.params?.id ? <ExistingCoupon id={route.params.id} /> : <CouponForm />;
