import { useTranslation } from 'react-i18next';
import { initialsOf } from '@domain/text';
import { Banner } from '../../src/components/Banner';
import { EmptyState } from '../../src/components/EmptyState';
import { ListCard } from '../../src/components/ListCard';
import { Column } from '../Column';
import type { DeskParams } from '../links';
import { deskParamsOf, type CustomerSearch } from './useCustomerSearch';

interface Props {
  found: CustomerSearch['found'];
  onOpen(params: DeskParams): void;
}

export function Matches({ found, onOpen }: Props) {
  const { t } = useTranslation('desk');
  return (
    <Column>
      {!found && (
        <EmptyState
          icon="search"
          title={t('search.label')}
          hint={t('search.about')}
        />
      )}
      {found?.matches.length === 0 && (
        <EmptyState
          icon="search"
          title={t('search.none')}
          hint={t('search.noneHint')}
        />
      )}
      {found?.matches.map(match => (
        <ListCard
          key={`${match.uid} ${match.id}`}
          initials={initialsOf(match.name)}
          title={match.name}
          subtitle={t(`search.by.${match.by}`, { dni: match.dni })}
          onPress={() => onOpen(deskParamsOf(match))}
        />
      ))}
      {found?.hasMore && <Banner tone="caution" text={t('search.more')} />}
    </Column>
  );
}
