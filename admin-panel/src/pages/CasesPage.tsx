import type { ReactNode } from 'react';
import { useCases } from '../api/staff.ts';
import { MemberLink, Pills, Reason, Standing } from '../components/labels.tsx';
import { Page } from '../components/layout.tsx';
import { LoadedList } from '../components/Loaded.tsx';
import { Table } from '../components/Table.tsx';
import { nameOf, when } from '../utils/words.ts';

export function CasesPage(): ReactNode {
  return (
    <Page
      title="Reports"
      hint="Open reports by person. Possible minors and automatic suspensions come first."
    >
      <LoadedList list={useCases()} empty="No open reports.">
        {(cases) => (
          <Table
            rows={cases}
            columns={{
              Reported: ({ member }) => <MemberLink userId={member.userId}>{nameOf(member)}</MemberLink>,
              Status: ({ member }) => <Standing member={member} />,
              Reports: ({ openReports }) => openReports,
              Reasons: ({ reasons }) => (
                <Pills>
                  {reasons.map((reason) => (
                    <Reason key={reason} reason={reason} />
                  ))}
                </Pills>
              ),
              'Waiting since': ({ since }) => when(since),
            }}
          />
        )}
      </LoadedList>
    </Page>
  );
}
