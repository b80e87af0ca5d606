import { Fragment, type ReactElement } from 'react';
import { ITEM_KIND_LABELS, PLAN_PHASES } from '../../constants/plan';
import { formatDate } from '../../helpers/dates';
import { describePeriod } from '../../helpers/planText';
import type { PlanVersion, PlanVersionItem } from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Callout } from '../common/Callout';
import { HeroCard, HeroTile, HeroTileRow } from '../common/HeroCard';
import { HeroHeading } from '../common/HeroHeading';
import { SectionHeader } from '../common/SectionHeader';
import { ExpandableCard } from './ExpandableCard';

function VersionItemCard({ item }: { item: PlanVersionItem }): ReactElement {
  return (
    <ExpandableCard
      pictureKey={item.pictureKey}
      title={item.title}
      subtitle={`${ITEM_KIND_LABELS[item.kind]} · ${describePeriod(item)}`}
    >
      <Callout title="Why" tone="neutral">
        {item.reason}
      </Callout>
    </ExpandableCard>
  );
}

export function VersionDetails({
  version,
}: {
  version: PlanVersion;
}): ReactElement {
  const sections = PLAN_PHASES.map(phase => ({
    ...phase,
    items: version.items.filter(({ phaseKey }) => phaseKey === phase.key),
  })).filter(({ items }) => items.length > 0);

  return (
    <>
      <HeroCard>
        <HeroHeading
          overline={`Started ${formatDate(version.startDate, 'withYear')}`}
          title={`${version.endDate === null ? 'Now in' : 'Ended in'} ${version.phase.title}`}
        />
        <HeroTileRow>
          <HeroTile label="Plan days">
            <AppText variant="title" color="heroText">
              {version.planDay}
            </AppText>
          </HeroTile>
          <HeroTile label="Steps">
            <AppText variant="title" color="heroText">
              {version.items.length}
            </AppText>
          </HeroTile>
        </HeroTileRow>
      </HeroCard>
      {version.endDate !== null && (
        <Banner
          tone="neutral"
          icon="lock-closed-outline"
          title="Read only"
          message="This came from your earlier answers. Follow your current plan instead."
        />
      )}
      {sections.map(({ key, title, items }) => (
        <Fragment key={key}>
          <SectionHeader title={`Added in ${title}`} />
          {items.map(item => (
            <VersionItemCard key={item.id} item={item} />
          ))}
        </Fragment>
      ))}
    </>
  );
}
