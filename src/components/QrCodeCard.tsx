import React from 'react';
import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

interface QrCodeCardProps {
  text: string;
  label: string;
  maxSize?: number;
}

/** Black on white in both themes, since not every reader takes an inverted code. */
export function QrCodeCard({
  text,
  label,
  maxSize = 200,
}: QrCodeCardProps): React.JSX.Element {
  const { width } = useWindowDimensions();
  return (
    <View
      accessible
      role="img"
      tabIndex={0}
      aria-label={label}
      className="self-center rounded-3xl bg-white p-6"
    >
      <QRCode value={text} size={Math.min(maxSize, width - 80)} ecl="M" />
    </View>
  );
}
