import type { ReactNode } from 'react';
import { useAudit } from '../api/staff.ts';
import { MemberLink } from '../components/labels.tsx';
import { Page, Words } from '../components/layout.tsx';
import { LoadedList } from '../components/Loaded.tsx';
import { Table } from '../components/Table.tsx';
import { ACTION_DONE, actorOf, when } from '../utils/words.ts';

export function AuditPage(): ReactNode {
  return (
    <Page title="Audit log" hint="Every action by staff, newest first.">
      <LoadedList list={useAudit()} empty="No actions yet.">
        {(items) => (
          <Table
            rows={items}
            columns={{
              When: ({ at }) => when(at),
              By: actorOf,
              Action: ({ action }) => ACTION_DONE[action],
              Member: ({ memberId, memberName }) =>
                memberId && <MemberLink userId={memberId}>{memberName ?? 'No name'}</MemberLink>,
              Detail: ({ detail }) => <Words>{detail}</Words>,
            }}
          />
        )}
      </LoadedList>
    </Page>
  );
}
