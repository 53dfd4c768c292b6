import FileCode from 'lucide-react-native/icons/file-code';
import ImageIcon from 'lucide-react-native/icons/image';
import Share from 'lucide-react-native/icons/share';
import React, { useRef, useState } from 'react';
import { View } from 'react-native';
import { ActionSheet } from '@/components/ActionSheet';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { ListSkeleton } from '@/components/Skeleton';
import { useShowError, useShowToast } from '@/components/Toast';
import { useCommonTranslate } from '@/i18n/common';
import type { LocalFile } from '@/services/files';
import { useServices } from '@/services/services-context';
import { type Preference, usePreference } from '@/store/preferences';
import { portfolioApi } from '../api';
import { useTranslate } from '../locales';
import { PortfolioPage } from './PortfolioPage';
import { type ThemeName, THEMES } from './themes';
import { writeHtml } from './write-html';

const THEME: Preference<ThemeName> = {
  key: 'portfolio-builder.theme',
  defaultValue: 'studio',
};
/** In points. The capture is one bitmap in memory. */
const MAX_CAPTURE_HEIGHT = 5000;

export function PreviewScreen(): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const services = useServices();
  const showToast = useShowToast();
  const showError = useShowError();
  const { data: portfolio } = portfolioApi.useGetPortfolioPageQuery();
  const [themeName, setThemeName] = usePreference(THEME);
  const [isChoosing, setIsChoosing] = useState(false);
  const [isSharing, setIsSharing] = useState(false);
  const [pageHeight, setPageHeight] = useState(0);
  const pageRef = useRef<View>(null);

  if (!portfolio) {
    return (
      <Screen title={t('preview')}>
        <ListSkeleton />
      </Screen>
    );
  }

  const shareFile = (pendingFile: Promise<LocalFile>): void => {
    setIsSharing(true);
    pendingFile
      .then(file => services.sharing.shareFiles([file]))
      .catch(showError)
      .finally(() => setIsSharing(false));
  };
  const shareImage = (): void =>
    pageHeight > MAX_CAPTURE_HEIGHT
      ? showToast({ message: t('tooLongForImage') })
      : shareFile(
          services.viewCapture.captureView(pageRef.current!, 'portfolio.png'),
        );

  return (
    <Screen
      title={t('preview')}
      footer={
        <Button
          icon={Share}
          label={tCommon('share')}
          isBusy={isSharing}
          onPress={() => setIsChoosing(true)}
        />
      }
    >
      <SegmentedControl
        label={t('theme')}
        options={(Object.keys(THEMES) as ThemeName[]).map(value => ({
          value,
          label: t(`themes.${value}`),
        }))}
        value={themeName}
        onChange={setThemeName}
      />
      <View
        className="overflow-hidden rounded-card border border-fill"
        onLayout={({ nativeEvent }) => setPageHeight(nativeEvent.layout.height)}
      >
        <PortfolioPage
          ref={pageRef}
          portfolio={portfolio}
          theme={THEMES[themeName]}
        />
      </View>
      <ActionSheet
        title={tCommon('share')}
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}
        actions={[
          {
            label: t('shareHtml'),
            icon: FileCode,
            onPress: () =>
              shareFile(
                writeHtml(services.fileSystem, portfolio, THEMES[themeName]),
              ),
          },
          { label: t('shareImage'), icon: ImageIcon, onPress: shareImage },
        ]}
      />
    </Screen>
  );
}
