import type { BulkRunTally } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { Columns } from '../../components/Columns';
import { CountTile } from '../../components/CountTile';
import { billStatusLook } from '../bill-payments/looks';

export function RunTally({ run }: { run: BulkRunTally }): ReactElement {
  const outcomes =
    run.action === 'refund'
      ? [{ ...billStatusLook('refunded'), figure: run.succeeded }]
      : [
          { ...billStatusLook('success'), label: 'Delivered', figure: run.delivered },
          { ...billStatusLook('failed'), label: 'Failed again', figure: run.failedAgain },
          { ...billStatusLook('pending'), figure: run.pending },
        ];
  return (
    <Columns>
      {outcomes.map((tile) => (
        <CountTile key={tile.label} {...tile} />
      ))}
      <CountTile label="Refused" icon="ban-outline" tone="grey" figure={run.refused} />
    </Columns>
  );
}
