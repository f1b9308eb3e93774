import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { Section } from '../../components/Section';

const INITIAL_ITEM_COUNT = 4;
const PAGE_SIZE = 100;

interface Props<Item> {
  title: string;
  items: Item[];
  renderItem: (item: Item) => ReactNode;
  footnote?: string;
}

/** A titled list that shows its first items, and more on request. Renders nothing when empty. */
export function ExpandableList<Item>({ title, items, renderItem, footnote }: Props<Item>) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ITEM_COUNT);
  const nextPageSize = Math.min(PAGE_SIZE, items.length - visibleCount);
  if (items.length === 0) return null;

  return (
    <Section title={title} detail={t('common.number', { value: items.length })}>
      <ListGroup>
        {items.slice(0, visibleCount).map((item, index) => (
          <Fragment key={index}>{renderItem(item)}</Fragment>
        ))}
        {nextPageSize > 0 && (
          <Button
            label={t('csv.preview.showMore', { itemCount: nextPageSize })}
            variant="text"
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </ListGroup>
      {footnote !== undefined && (
        <AppText variant="bodySmall" color="textMuted">
          {footnote}
        </AppText>
      )}
    </Section>
  );
}
