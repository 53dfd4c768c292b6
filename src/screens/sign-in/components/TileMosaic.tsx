import Compass from 'lucide-react-native/icons/compass';
import Footprints from 'lucide-react-native/icons/footprints';
import Languages from 'lucide-react-native/icons/languages';
import Layers from 'lucide-react-native/icons/layers';
import MapIcon from 'lucide-react-native/icons/map';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Podcast from 'lucide-react-native/icons/podcast';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Shapes from 'lucide-react-native/icons/shapes';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Wallet from 'lucide-react-native/icons/wallet';
import React from 'react';
import { useWindowDimensions, View } from 'react-native';
import { IconTile } from '@/components/IconTile';
import { CATEGORY_COLORS } from '@/theme/tokens';

const COLUMNS = [
  [
    [Languages, 'ai'],
    [ShieldCheck, 'security'],
    [MapIcon, 'travel'],
  ],
  [
    [Footprints, 'fitness'],
    [NotebookPen, 'health'],
    [Layers, 'learning'],
  ],
  [
    [Wallet, 'finance'],
    [StickyNote, 'productivity'],
    [ScanLine, 'utilities'],
  ],
  [
    [Podcast, 'media'],
    [Shapes, 'creative'],
    [Compass, 'sensors'],
  ],
] as const;
const ROW_CLASSES = ['', 'opacity-90', 'opacity-30'];
const MIN_HEIGHT_FOR_ALL_ROWS = 760;

export function TileMosaic(): React.JSX.Element {
  const rowCount =
    useWindowDimensions().height < MIN_HEIGHT_FOR_ALL_ROWS ? 1 : 3;
  return (
    <View aria-hidden className="flex-row justify-evenly">
      {COLUMNS.map((tiles, columnIndex) => (
        <View
          key={columnIndex}
          className={`gap-[18px] ${columnIndex % 2 ? 'pt-4' : ''}`}
        >
          {tiles.slice(0, rowCount).map(([icon, category], rowIndex) => (
            <View key={category} className={ROW_CLASSES[rowIndex]}>
              <IconTile
                icon={icon}
                color={CATEGORY_COLORS[category]}
                size={66}
              />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
