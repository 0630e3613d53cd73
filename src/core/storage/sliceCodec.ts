/** Changing this, or `getShardIndex`, changes the stored format. */
const SHARD_COUNT = 64;

type Entities = Record<string, unknown>;
export type SliceState = {entities?: Entities};

/** The end of a UUID is uniformly distributed. Any other ID also gets a valid index. */
function getShardIndex(id: string) {
  return Math.abs(parseInt(id.slice(-2), 16) || 0) % SHARD_COUNT;
}

function listChangedShards(entities: Entities, previousEntities: Entities) {
  const changedIds = [
    ...Object.keys(entities).filter(id => entities[id] !== previousEntities[id]),
    ...Object.keys(previousEntities).filter(id => !(id in entities)),
  ];
  return changedIds.map(getShardIndex);
}

/**
 * Converts one slice to and from stored values. With `isSharded`, its `entities` are spread over
 * `key/shard/N`, so that a change to one entity rewrites one shard and not all of them.
 */
export function createSliceCodec(key: string, isSharded: boolean) {
  const shardIndexes = Array.from({length: isSharded ? SHARD_COUNT : 0}, (_, index) => index);
  const getShardKey = (shardIndex: number) => `${key}/shard/${shardIndex}`;
  let storedText: string | undefined;
  let storedEntities: Entities | undefined;

  /** Returns undefined for a slice that was never stored. Throws if a value is absent or corrupt. */
  function decodeState(values: Partial<Record<string, string>>): SliceState | undefined {
    const text = values[key];
    if (text === undefined) {
      return undefined;
    }
    const shards = shardIndexes.map(index => JSON.parse(values[getShardKey(index)] ?? ''));
    const entities: Entities = Object.assign({}, ...shards);
    return isSharded ? {...JSON.parse(text), entities} : JSON.parse(text);
  }

  /** Declares that storage holds `state`, so that `encodeChanges` leaves out its values. */
  function setStoredState({entities, ...fields}: SliceState) {
    storedText = JSON.stringify(isSharded ? fields : {...fields, entities});
    storedEntities = entities;
  }

  /** Makes the next `encodeChanges` return every value. */
  function resetStoredState() {
    storedText = undefined;
    storedEntities = undefined;
  }

  function encodeShards(entities: Entities, previousEntities: Entities | undefined) {
    const indexes = previousEntities ? listChangedShards(entities, previousEntities) : shardIndexes;
    const shards = new Map(indexes.map(index => [index, {} as Entities]));
    for (const id of Object.keys(entities)) {
      const shard = shards.get(getShardIndex(id));
      if (shard) {
        shard[id] = entities[id];
      }
    }
    return [...shards].map(([index, shard]) => [getShardKey(index), JSON.stringify(shard)]);
  }

  /** The values that differ from those of the previous state. They must be written atomically. */
  function encodeChanges(state: SliceState): Record<string, string> {
    const [previousText, previousEntities] = [storedText, storedEntities];
    setStoredState(state);
    const haveShardsChanged = isSharded && storedEntities !== previousEntities;
    return Object.fromEntries([
      ...(storedText === previousText ? [] : [[key, storedText]]),
      ...(haveShardsChanged ? encodeShards(storedEntities ?? {}, previousEntities) : []),
    ]);
  }

  return {
    keys: [key, ...shardIndexes.map(getShardKey)],
    decodeState,
    setStoredState,
    resetStoredState,
    encodeChanges,
  };
}

export type SliceCodec = ReturnType<typeof createSliceCodec>;
