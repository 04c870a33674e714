import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/common/useTheme';

export function SurfaceCard({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

/** A card that draws a divider between its rows. */
export function RowGroup({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <SurfaceCard style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
    </SurfaceCard>
  );
}

/** One row of a virtualised list, drawn so that a section looks like a RowGroup. */
export function RowGroupSegment({
  index,
  rowCount,
  children,
}: PropsWithChildren<{ index: number; rowCount: number }>) {
  const styles = useStyles();
  return (
    <SurfaceCard
      style={[styles.group, index > 0 && styles.openTop, index < rowCount - 1 && styles.openBottom]}
    >
      {index > 0 && <View style={styles.divider} />}
      {children}
    </SurfaceCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: 14,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  group: { paddingVertical: 0 },
  divider: { height: 1, backgroundColor: colors.outline },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
}));
