import {MAX_STARS} from '../config/rules';
import {TECHNIQUE_IDS} from '../types/curriculum';
import {MILESTONE_IDS, type Learner, type MilestoneId} from '../types/records';
import {ALL_STARS, passedTechniques, starCount} from './progress';
import {overallFigures} from './stats';

export interface Milestone {
  id: MilestoneId;
  /** How far the learner has come, which is never past the goal. */
  count: number;
  goal: number;
  reached: boolean;
}

export function milestonesOf(learner: Learner): Milestone[] {
  const {progress, streak, awards, attempts} = learner;
  const rows = Object.values(progress);
  const passes = passedTechniques(progress).length;
  const {practised, timed} = overallFigures(attempts);
  const measures: Record<MilestoneId, [count: number, goal: number]> = {
    firstLesson: [rows.filter(row => row.learnViewed).length, 1],
    firstPass: [passes, 1],
    threeStars: [Math.max(...rows.map(row => row.bestStars)), MAX_STARS],
    firstDaily: [streak.longest, 1],
    weekStreak: [streak.longest, 7],
    monthStreak: [streak.longest, 30],
    hundredAnswers: [practised + timed, 100],
    thousandAnswers: [practised + timed, 1000],
    sprintTen: [Math.max(0, ...Object.values(awards.sprintBests)), 10],
    halfway: [passes, Math.ceil(TECHNIQUE_IDS.length / 2)],
    allPassed: [passes, TECHNIQUE_IDS.length],
    allStars: [starCount(progress), ALL_STARS],
  };
  return MILESTONE_IDS.map(id => {
    const [count, goal] = measures[id];
    return {id, count: Math.min(count, goal), goal, reached: count >= goal};
  });
}

export function milestonesToCelebrate(learner: Learner): MilestoneId[] {
  return milestonesOf(learner)
    .filter(
      ({id, reached}) => reached && !learner.awards.celebrated.includes(id),
    )
    .map(({id}) => id);
}
