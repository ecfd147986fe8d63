import type { Plan, Post, SegmentSettings } from '@/lib/model/plan';

/** `post` as the start of a segment with `settings`. Undefined fields are not stored. */
export function replaceSettings({ id, x, y }: Post, settings: SegmentSettings | undefined): Post {
  const entries = Object.entries(settings ?? {}).filter(([, value]) => value !== undefined);
  if (entries.length === 0) return { id, x, y };
  return { id, x, y, segmentSettings: Object.fromEntries(entries) };
}

/** The settings of the same segment, drawn from its other end. */
export function reverseSettings(
  settings: SegmentSettings | undefined,
): SegmentSettings | undefined {
  if (!settings?.elevationChangeFt) return settings;
  return { ...settings, elevationChangeFt: -settings.elevationChangeFt };
}

/** The settings of a part that has `fraction` of its segment's length. */
export function scaleSettings(
  settings: SegmentSettings | undefined,
  fraction: number,
): SegmentSettings {
  const elevationChangeFt = settings?.elevationChangeFt && settings.elevationChangeFt * fraction;
  return { ...settings, elevationChangeFt, fixedLengthFt: undefined };
}

/** `post` as the start of a segment that continues the one at `source`, on level ground. */
export function inheritSettings(post: Post, source: Post | undefined): Post {
  const { styleId, heightFt, constructionStatus } = source?.segmentSettings ?? {};
  return replaceSettings(post, { styleId, heightFt, constructionStatus });
}

/** Stores `changes` on each segment; an undefined field is removed. It checks nothing. */
export function updateSegmentSettings(
  plan: Plan,
  segmentIds: readonly string[],
  changes: SegmentSettings,
): Plan {
  const ids = new Set(segmentIds);
  const keys = Object.keys(changes) as (keyof SegmentSettings)[];
  const isChanged = ({ id, segmentSettings }: Post): boolean =>
    ids.has(id) && keys.some((key) => segmentSettings?.[key] !== changes[key]);
  const runs = plan.runs.map((run) => {
    if (!run.posts.some(isChanged)) return run;
    const posts = run.posts.map((post) =>
      isChanged(post) ? replaceSettings(post, { ...post.segmentSettings, ...changes }) : post,
    );
    return { ...run, posts };
  });
  return runs.every((run, index) => run === plan.runs[index]) ? plan : { ...plan, runs };
}
