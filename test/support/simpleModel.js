// What a learner should have, worked out the plainest way from everything that
// they did. It shares no code with the app. Days are whole numbers.

function streakOf(days) {
  let [current, longest, last] = [0, 0, null];
  days.forEach((day, i) => {
    const before = days.slice(0, i);
    let inARow = 1;
    while (before.includes(day - inARow)) {
      inARow++;
    }
    if (last === null || day > last) {
      [current, last] = [day - 1 === last ? current + 1 : 1, day];
    } else if (!before.includes(day) && inARow > current) {
      [current, last] = [inARow, day];
    }
    longest = Math.max(longest, current);
  });
  return {current, longest};
}

function starsOf({score, timeMs}) {
  return score === 10 && timeMs > 72_000 ? 2 : Math.max(0, score - 7);
}

export function expectedAfter(deeds, techniqueIds) {
  const kinds = deeds.map(deed => deed.kind);
  const kept = deeds.slice(kinds.lastIndexOf('reset') + 1);
  const all = kind => kept.filter(deed => deed.kind === kind);
  const finished = all('finish');
  const stars = techniqueIds.map(id =>
    Math.max(0, ...finished.filter(run => run.techniqueId === id).map(starsOf)),
  );
  return {
    practised: all('answer').length,
    timed: finished.length * 10,
    timedCorrect: finished.reduce((sum, run) => sum + run.score, 0),
    completed: finished.length,
    unfinished: all('begin').length - finished.length,
    stars,
    unlocked: stars.map((own, i) => i === 0 || own > 0 || stars[i - 1] > 0),
    ...streakOf(finished.filter(run => !run.techniqueId).map(run => run.day)),
    theme: deeds[kinds.lastIndexOf('theme')]?.theme ?? 'light',
  };
}
