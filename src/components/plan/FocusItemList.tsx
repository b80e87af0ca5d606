import { useState, type ReactElement } from 'react';
import type { PlanItem } from '../../types/api.generated';
import { SectionHeader } from '../common/SectionHeader';
import { FocusItemCard } from './FocusItemCard';
import type { ReplacementTarget } from './ReplacementOutcome';
import { ReplacementSheet } from './ReplacementSheet';

/** Owns the "Not for me" sheet, which outlives the card that opened it. */
export function FocusItemList({ items }: { items: PlanItem[] }): ReactElement {
  const [target, setTarget] = useState<ReplacementTarget | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const orderedItems = [
    ...items.filter(({ isNew }) => isNew),
    ...items.filter(({ isNew }) => !isNew),
  ];

  function openSheet(item: PlanItem): void {
    setTarget({ item, previousItemIds: items.map(({ id }) => id) });
    setIsSheetOpen(true);
  }

  return (
    <>
      <SectionHeader title="Focus on this now" />
      {orderedItems.map((item, index) => (
        <FocusItemCard
          key={item.id}
          item={item}
          isExpandedByDefault={index === 0}
          onReplace={() => openSheet(item)}
        />
      ))}
      {target && (
        <ReplacementSheet
          key={target.item.id}
          target={target}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
