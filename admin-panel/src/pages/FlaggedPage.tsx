import type { ReactNode } from 'react';
import { useFlagged } from '../api/staff.ts';
import { FlagLabel, MemberLink } from '../components/labels.tsx';
import { Page } from '../components/layout.tsx';
import { LoadedList } from '../components/Loaded.tsx';
import { Table } from '../components/Table.tsx';
import { nameOf, when } from '../utils/words.ts';

export function FlaggedPage(): ReactNode {
  return (
    <Page
      title="Flagged profiles"
      hint="Picked out by screening. Members see no warning until you confirm it."
    >
      <LoadedList list={useFlagged()} empty="No flagged profiles.">
        {(flagged) => (
          <Table
            rows={flagged}
            columns={{
              Member: ({ member }) => <MemberLink userId={member.userId}>{nameOf(member)}</MemberLink>,
              Kind: ({ first }) => <FlagLabel kind={first.kind} />,
              'First text': ({ first }) => <span className="line-clamp-2 wrap-anywhere">{first.text}</span>,
              Flags: ({ openFlags }) => openFlags,
              'Waiting since': ({ first }) => when(first.createdAt),
            }}
          />
        )}
      </LoadedList>
    </Page>
  );
}
