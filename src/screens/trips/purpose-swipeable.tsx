import { useRecyclingState } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from 'react-native-paper';
import { Text } from '../../components/text';
import { SPACING, useAppTheme } from '../../components/theme';
import { PURPOSE_LABELS, type Purpose } from '../../domain/trips/trip';
import { PURPOSE_ICONS } from './purpose-icons';

interface Props {
  tripId: string;
  onSwipe: (purpose: Purpose) => void;
  /** Must ignore presses while `isSwiping`, so that releasing a swipe is not also a tap. */
  children: (isSwiping: boolean) => ReactNode;
}

/** A swipe takes effect once it has uncovered half of this. */
const MIN_PANEL_WIDTH = 144;

function PurposePanel({ purpose }: { purpose: Purpose }) {
  const { colors } = useAppTheme();
  const { backgroundColor, color } = {
    business: { backgroundColor: colors.primary, color: colors.onPrimary },
    personal: { backgroundColor: colors.inverseSurface, color: colors.inverseOnSurface },
  }[purpose];
  return (
    <View aria-hidden style={[styles.panel, { backgroundColor }]}>
      <Icon source={PURPOSE_ICONS[purpose]} size={24} color={color} />
      <Text variant="label" style={{ color }}>
        {PURPOSE_LABELS[purpose]}
      </Text>
    </View>
  );
}

/** Right is business and left is personal. The row springs back when it is released. */
export function PurposeSwipeable({ tripId, onSwipe, children }: Props) {
  const { colors } = useAppTheme();
  const swipeable = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useRecyclingState(false, [tripId]);
  // The list recycles rows, and the next trip must not appear at the offset of the one that was swiped.
  useLayoutEffect(() => swipeable.current?.reset(), [tripId]);

  return (
    <Swipeable
      ref={swipeable}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={() => <PurposePanel purpose="business" />}
      renderRightActions={() => <PurposePanel purpose="personal" />}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableWillOpen={(direction) => {
        swipeable.current?.close();
        onSwipe(direction === SwipeDirection.RIGHT ? 'business' : 'personal');
      }}
    >
      {children(isSwiping)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  panel: { minWidth: MIN_PANEL_WIDTH, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
});
