import type { ReactNode } from 'react';
import { useSearchParams } from 'react-router';
import { useMembers } from '../api/staff.ts';
import { Button, Field } from '../components/controls.tsx';
import { MemberLink, Standing } from '../components/labels.tsx';
import { Page } from '../components/layout.tsx';
import { LoadedList } from '../components/Loaded.tsx';
import { Table } from '../components/Table.tsx';
import { nameOf } from '../utils/words.ts';

export function MembersPage(): ReactNode {
  const [params, setParams] = useSearchParams();
  const q = params.get('q') ?? '';
  return (
    <Page title="Members">
      <form
        key={q}
        role="search"
        className="grid max-w-lg grid-cols-[1fr_auto] items-end gap-2"
        action={(form) => setParams({ q: String(form.get('q')) })}
      >
        <Field label="First name, email or id" type="search" name="q" defaultValue={q} />
        <Button type="submit" look="primary">
          Search
        </Button>
      </form>
      <LoadedList list={useMembers(q)} empty="Nobody found. Try the first letters of a name or address.">
        {(members) => (
          <Table
            rows={members}
            columns={{
              Member: (member) => <MemberLink userId={member.userId}>{nameOf(member)}</MemberLink>,
              Email: ({ email }) => email,
              Status: (member) => <Standing member={member} />,
            }}
          />
        )}
      </LoadedList>
    </Page>
  );
}
