import { TrophyIcon } from 'phosphor-react-native/src/icons/Trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { DriftingStars } from '../../components/motion/DriftingStars';
import { SpringIn } from '../../components/motion/SpringIn';
import { StarBurst } from '../../components/motion/StarBurst';
import type { Burst } from '../../components/motion/useBurst';
import { StarCounter } from '../../components/StarCounter';
import { Emoji } from '../../components/Text';
import type { ColorKey } from '../../domain/person';
import { layoutStyles, useLayout } from '../../theme/layout';
import { useTheme } from '../../theme/theme';
import { RADIUS } from '../../theme/tokens';

const PICTURE_SIZES = { compact: 80, regular: 140, expanded: 200 };
const PORTRAIT_TABLET_PICTURE_SIZE = 300;

interface CelebrationPictureProps {
  rewardEmoji: string | null;
  colorKey: ColorKey;
  starCount: number;
  burst: Burst;
}

/** The reward among drifting stars, with today's counter on its corner. */
export function CelebrationPicture({
  rewardEmoji,
  colorKey,
  starCount,
  burst,
}: CelebrationPictureProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { sizeClass, isPortraitTablet } = useLayout();
  const size = isPortraitTablet ? PORTRAIT_TABLET_PICTURE_SIZE : PICTURE_SIZES[sizeClass];
  const counterSize = size * 0.58;

  return (
    <DriftingStars maxStarSize={size * 0.22} style={styles.area}>
      <View style={{ marginTop: size * 0.22, marginBottom: size * 0.1 }}>
        <SpringIn>
          <Card
            style={[
              styles.picture,
              { width: size, height: size, backgroundColor: colors[colorKey] },
            ]}
          >
            {rewardEmoji ? (
              <Emoji emoji={rewardEmoji} size={size * 0.58} />
            ) : (
              <Icon glyph={TrophyIcon} color="onPerson" size={size * 0.55} />
            )}
          </Card>
        </SpringIn>
        <View
          accessible
          role="img"
          aria-label={`${t('board.starsToday')}: ${starCount}`}
          style={{ position: 'absolute', top: -counterSize * 0.42, right: -counterSize * 0.5 }}
        >
          <StarBurst burst={burst} radius={counterSize * 0.75}>
            <StarCounter count={starCount} size={counterSize} fill="surface" />
          </StarBurst>
        </View>
      </View>
    </DriftingStars>
  );
}

const styles = StyleSheet.create({
  area: { alignSelf: 'stretch' },
  picture: {
    ...layoutStyles.centered,
    borderRadius: RADIUS.large,
    transform: [{ rotate: '-4deg' }],
  },
});
