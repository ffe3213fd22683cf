import type { PracticeResult, QuizResult } from '@/domain/learn/types';

import type { SqlConnection } from './types';
import { upsertRows } from './upsertRows';

/** SQLite stores a boolean as 0 or 1. */
type Row<Result> = Omit<Result, 'correct'> & { correct: number };

export interface LearnResults {
  /** Oldest first. */
  quizResults: readonly QuizResult[];
  /** Oldest first. */
  practiceResults: readonly PracticeResult[];
}

export async function loadLearnResults(sql: SqlConnection): Promise<LearnResults> {
  const quizRows = await sql.getAllAsync<Row<QuizResult>>(
    `SELECT id, example_id AS exampleId, correct, answered_at AS answeredAt
     FROM quiz_results ORDER BY rowid`,
    [],
  );
  const practiceRows = await sql.getAllAsync<Row<PracticeResult>>(
    `SELECT id, skill, item_id AS itemId, correct, answered_at AS answeredAt
     FROM practice_results ORDER BY rowid`,
    [],
  );
  return {
    quizResults: quizRows.map((row) => ({ ...row, correct: row.correct === 1 })),
    practiceResults: practiceRows.map((row) => ({ ...row, correct: row.correct === 1 })),
  };
}

export function saveQuizResult(sql: SqlConnection, result: QuizResult): Promise<void> {
  const { id, exampleId, correct, answeredAt } = result;
  return upsertRows(sql, 'quiz_results', [
    { id, example_id: exampleId, correct: Number(correct), answered_at: answeredAt },
  ]);
}

export function savePracticeResult(sql: SqlConnection, result: PracticeResult): Promise<void> {
  const { id, skill, itemId, correct, answeredAt } = result;
  return upsertRows(sql, 'practice_results', [
    { id, skill, item_id: itemId, correct: Number(correct), answered_at: answeredAt },
  ]);
}

export function deleteLearnResults(sql: SqlConnection): Promise<void> {
  return sql.execAsync('DELETE FROM quiz_results; DELETE FROM practice_results');
}
