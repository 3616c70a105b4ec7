import { createHash } from 'node:crypto';
import { DURATIONS_MS } from '@hearthbeam/contract';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { addMilliseconds } from '../runtime/clock';
import { createBatcher } from '../runtime/batcher';
import type { HubLogin } from './hub-connection';

const FINGERPRINT_BYTES = 16;

interface Credentials {
  hubId: string;
  fingerprint: string;
}

type LogInHub = (hubId: string, secret: Readonly<Buffer>) => Promise<HubLogin | undefined>;

/** A successful login stores a new epoch, which stops dispatch to any older connection. */
export function createHubLogin({ db, clock }: ServerContext): LogInHub {
  const logIn = createBatcher(async (attempts: Credentials[]) => {
    const pairingCutoff = addMilliseconds(clock.now(), -DURATIONS_MS.pairingLifetime);
    const { rows } = await sql<HubLogin & Credentials>`
      with locked as (
        select id from hubs
        where (id, fingerprint) in (
          select * from unnest(
            ${attempts.map(attempt => attempt.hubId)}::text[],
            ${attempts.map(attempt => attempt.fingerprint)}::text[]
          )
        ) and (status <> 'pairing' or created_at > ${pairingCutoff})
        order by id for no key update
      )
      update hubs set epoch = epoch + 1, replica_id = null
      where id = any(array(select id from locked))
      returning id as hub_id, home_id, epoch, fingerprint
    `.execute(db);
    const loginsByHubId = new Map(rows.map(row => [row.hubId, row]));
    return attempts.map(({ hubId, fingerprint }) => {
      const login = loginsByHubId.get(hubId);
      return login?.fingerprint === fingerprint ? login : undefined;
    });
  });

  return (hubId, secret) => {
    const digest = createHash('sha256').update(secret.toString()).digest();
    return logIn({ hubId, fingerprint: digest.toString('hex', 0, FINGERPRINT_BYTES) });
  };
}
