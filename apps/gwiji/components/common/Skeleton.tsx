import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { GAP, RADIUS } from '../../constants/theme';
import { useColors } from '../../hooks/common/useTheme';
import { RowGroup, SurfaceCard } from './SurfaceCard';

const LINE_WIDTHS = ['50%', '38%', '58%', '44%'] as const;
const BAR_HEIGHTS = [44, 88, 58, 72, 100, 64, 124];

interface SkeletonShapeProps {
  width: DimensionValue;
  height: number;
  borderRadius?: number;
}

export function SkeletonShape({ width, height, borderRadius = RADIUS.pill }: SkeletonShapeProps) {
  const colors = useColors();
  return <View style={{ width, height, borderRadius, backgroundColor: colors.outline }} />;
}

function RowSkeleton({ titleWidth }: { titleWidth: DimensionValue }) {
  return (
    <View style={styles.row}>
      <SkeletonShape width={44} height={44} />
      <View style={styles.lines}>
        <SkeletonShape width={titleWidth} height={12} />
        <SkeletonShape width="85%" height={10} />
      </View>
    </View>
  );
}

function CardsSkeleton() {
  return LINE_WIDTHS.map((width) => (
    <RowGroup key={width}>
      <RowSkeleton titleWidth={width} />
    </RowGroup>
  ));
}

function RowsSkeleton() {
  return (
    <RowGroup>
      {LINE_WIDTHS.map((width) => (
        <RowSkeleton key={width} titleWidth={width} />
      ))}
    </RowGroup>
  );
}

function ChartSkeleton() {
  return (
    <SurfaceCard style={styles.stack}>
      <SkeletonShape width="30%" height={12} />
      <SkeletonShape width="60%" height={32} />
      <View style={styles.bars}>
        {BAR_HEIGHTS.map((height) => (
          <SkeletonShape key={height} width="9%" height={height} borderRadius={6} />
        ))}
      </View>
      <SkeletonShape width="100%" height={48} borderRadius={RADIUS.input} />
    </SurfaceCard>
  );
}

function SummarySkeleton() {
  return (
    <>
      <View style={styles.total}>
        <SkeletonShape width={64} height={64} />
        <SkeletonShape width="55%" height={32} />
        <SkeletonShape width="35%" height={12} />
      </View>
      <RowGroup>
        {LINE_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <SkeletonShape width={width} height={12} />
            <SkeletonShape width="22%" height={12} />
          </View>
        ))}
      </RowGroup>
    </>
  );
}

function MessagesSkeleton() {
  return LINE_WIDTHS.map((width, index) => (
    <View key={width} style={index % 2 === 1 && styles.outgoingMessage}>
      <SkeletonShape width={width} height={52} borderRadius={RADIUS.card} />
    </View>
  ));
}

const LAYOUTS = {
  cards: CardsSkeleton,
  rows: RowsSkeleton,
  chart: ChartSkeleton,
  summary: SummarySkeleton,
  messages: MessagesSkeleton,
};

export type SkeletonLayout = keyof typeof LAYOUTS;

export function Skeleton({ layout }: { layout: SkeletonLayout }) {
  const { t } = useTranslation();
  const Layout = LAYOUTS[layout];
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.stack}>
      <Layout />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: GAP },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: GAP,
    paddingVertical: 14,
  },
  lines: { flex: 1, gap: 10 },
  bars: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-around', marginTop: GAP },
  outgoingMessage: { alignItems: 'flex-end' },
  total: { alignItems: 'center', gap: GAP, paddingVertical: GAP },
});
