import { can } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { Columns } from '../../components/Columns';
import { CountTile } from '../../components/CountTile';
import { useNavigator } from '../../services/navigation';
import { useStaff } from '../../store/session';
import { useIsWide } from '../../theme/use-is-wide';
import { tiles, type TileCounts } from './tiles';

const tileNames = Object.keys(tiles) as (keyof TileCounts)[];

/** A tile for each count that the server gave this role. */
export function TileGrid({ counts }: { counts: TileCounts }): ReactElement {
  const navigator = useNavigator();
  const { role } = useStaff();
  const isWide = useIsWide();
  return (
    <Columns count={isWide && tileNames.filter((name) => name in counts).length > 4 ? 3 : 2}>
      {tileNames.map((name) => {
        const { needs, opens, label, icon, tone } = tiles[name];
        const figure = counts[name];
        return (
          figure !== undefined && (
            <CountTile
              key={name}
              label={label}
              icon={icon}
              tone={tone === 'red' && figure === 0 ? 'grey' : tone}
              figure={figure}
              onPress={can(role, needs) ? () => opens(navigator) : undefined}
            />
          )
        );
      })}
    </Columns>
  );
}
