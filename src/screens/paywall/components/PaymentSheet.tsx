import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import React, { useCallback, useEffect } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Plan } from '@/api/types';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import { useOtherStore } from '@/features/billing/use-manage-subscription';
import { useCatalogTranslate } from '@/features/catalog/locales';
import type { MiniAppManifest } from '@/features/catalog/manifest';
import { useTrialDaysLeft } from '@/features/catalog/PlanBadge';
import { useSession } from '@/features/session/session-slice';
import { useCommonTranslate } from '@/i18n/common';
import { useLanguage } from '@/i18n/translations';
import { useIsOnline } from '@/store/connectivity';
import { useColors } from '@/theme/ThemeProvider';
import { useTranslate } from '../locales';
import { PurchaseNotice } from './PurchaseNotice';

interface PaymentSheetProps {
  plan: Plan;
  price: string;
  lockedMiniApp?: MiniAppManifest;
  isBusy: boolean;
  onConfirm(): void;
  onClose(): void;
}

/** Returns what the user should know before paying for `plan`. */
function useWarnings(plan: Plan, lockedMiniApp?: MiniAppManifest): string[] {
  const t = useTranslate();
  const language = useLanguage();
  const { user } = useSession();
  const otherStore = useOtherStore();
  const isOnTrial = useTrialDaysLeft() > 0;
  const isSharedWithUser = !!user?.familyRenewsAt && user.planId !== 'premium';
  const mayEndSharing = !!user?.familyId && user.planId === 'premium';
  return [
    lockedMiniApp &&
      !plan.miniAppIds.includes(lockedMiniApp.id) &&
      t('warnings.excludesTool', { name: lockedMiniApp.name[language] }),
    otherStore && t('warnings.otherStore'),
    isOnTrial && t('warnings.trial'),
    isSharedWithUser && t('warnings.sharedPlan'),
    mayEndSharing && t('warnings.endsSharing'),
  ].filter(warning => typeof warning === 'string');
}

/** The order's summary, before the store takes the payment. It is open while mounted. */
export function PaymentSheet({
  plan,
  price,
  lockedMiniApp,
  isBusy,
  onConfirm,
  onClose,
}: PaymentSheetProps): React.JSX.Element {
  const t = useTranslate();
  const tCatalog = useCatalogTranslate();
  const tCommon = useCommonTranslate();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const { user } = useSession();
  const warnings = useWarnings(plan, lockedMiniApp);

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        if (!isBusy) {
          onClose();
        }
        return true;
      },
    );
    return () => subscription.remove();
  }, [isBusy, onClose]);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={isBusy ? 'none' : 'close'}
        accessibilityLabel={tCommon('close')}
        accessibilityHint=""
      />
    ),
    [isBusy, tCommon],
  );
  const renderBackground = useCallback(
    ({ style }: BottomSheetBackgroundProps) => (
      <View
        style={[
          style,
          styles.background,
          { backgroundColor: colors.background },
        ]}
      />
    ),
    [colors],
  );

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={t('paymentTitle')}
      style={StyleSheet.absoluteFill}
    >
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        topInset={insets.top}
        enablePanDownToClose={!isBusy}
        handleComponent={null}
        backdropComponent={renderBackdrop}
        backgroundComponent={renderBackground}
        onClose={onClose}
      >
        <BottomSheetScrollView>
          <View
            className="gap-3 px-4 pt-2"
            style={{ paddingBottom: insets.bottom + 12 }}
          >
            <View className="h-1 w-9 self-center rounded-full bg-muted/40" />
            <Text role="heading" variant="header" className="px-1">
              {t('paymentTitle')}
            </Text>
            <RowGroup>
              <ListRow
                leading={<Logo size={36} />}
                title={`Sundry ${tCatalog(`plans.${plan.id}`)}`}
                subtitle={t('monthlySubscription')}
                trailing={
                  <Text variant="header" isNumeric>
                    {price}
                  </Text>
                }
              />
              <ListRow title={t('account')} subtitle={user?.email} />
            </RowGroup>
            {warnings.map(warning => (
              <Banner key={warning} tone="warning" message={warning} />
            ))}
            <PurchaseNotice status={null} />
            <Text variant="secondary" tone="muted" className="px-1">
              {t('paymentTerms', { price })}
            </Text>
            <Button
              label={t('subscribe', { price })}
              isBusy={isBusy}
              isDisabled={!isOnline}
              onPress={onConfirm}
            />
            <Button
              variant="plain"
              label={tCommon('cancel')}
              isDisabled={isBusy}
              onPress={onClose}
            />
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: 24, borderTopRightRadius: 24 },
});
