import {
  and,
  count,
  desc,
  eq,
  gte,
  isNull,
  lt,
  ne,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';
import type { Database } from '@/db/database';
import { matchSearchText } from '@/db/search-index';
import { addDays, type CalendarDate } from '@/lib/dates';
import { foldText } from '@/lib/text';
import { type Task, tasks } from './schema';

/** `today` includes overdue tasks, and `upcoming` those without a date. */
export type TaskView = 'today' | 'upcoming' | 'done';

export interface TaskFilter {
  today: CalendarDate;
  view?: TaskView;
  project?: string;
  query?: string;
}

function matchFilter({
  today,
  view,
  project,
  query = '',
}: TaskFilter): SQL | undefined {
  const tomorrow = addDays(today, 1);
  const isOpen = eq(tasks.done, false);
  const conditionByView = {
    today: and(isOpen, lt(tasks.dueAt, tomorrow)),
    upcoming: and(isOpen, or(gte(tasks.dueAt, tomorrow), isNull(tasks.dueAt))),
    done: eq(tasks.done, true),
  };
  return and(
    view && conditionByView[view],
    project ? eq(tasks.project, project) : undefined,
    matchSearchText(tasks.searchText, query),
  );
}

/** Open tasks come by day, then priority and time; done tasks follow, newest first. */
export function listTasks(
  database: Database,
  filter: TaskFilter,
  limit = -1,
  offset = 0,
): Promise<Task[]> {
  return database
    .select()
    .from(tasks)
    .where(matchFilter(filter))
    .orderBy(
      tasks.done,
      desc(tasks.doneAt),
      sql`substr(${tasks.dueAt}, 1, 10) nulls last`,
      tasks.priority,
      tasks.dueAt,
      tasks.createdAt,
      sql`rowid`,
    )
    .limit(limit)
    .offset(offset);
}

export async function countTasks(
  database: Database,
  filter: TaskFilter,
): Promise<number> {
  const [row] = await database
    .select({ value: count() })
    .from(tasks)
    .where(matchFilter(filter));
  return row.value;
}

export function listTasksToRemind(
  database: Database,
  today: CalendarDate,
): Promise<Task[]> {
  return database
    .select()
    .from(tasks)
    .where(
      and(
        eq(tasks.done, false),
        gte(tasks.dueAt, today),
        eq(tasks.hasReminder, true),
      ),
    );
}

export async function getTask(
  database: Database,
  id: string,
): Promise<Task | undefined> {
  const [task] = await database.select().from(tasks).where(eq(tasks.id, id));
  return task;
}

export async function listProjects(database: Database): Promise<string[]> {
  const rows = await database
    .selectDistinct({ project: tasks.project })
    .from(tasks)
    .where(ne(tasks.project, ''))
    .orderBy(sql`${tasks.project} collate nocase`);
  return rows.map(row => row.project);
}

/** A project that differs from an existing one only in case or accents takes that one's spelling. */
export function saveTasks(
  database: Database,
  changedTasks: Task[],
): Promise<void> {
  return database.transaction(async transaction => {
    const projects = await listProjects(transaction);
    for (const task of changedTasks) {
      const project =
        projects.find(name => foldText(name) === foldText(task.project)) ??
        task.project;
      const row = {
        ...task,
        project,
        searchText: foldText(`${task.title} ${project}`),
      };
      await transaction
        .insert(tasks)
        .values(row)
        .onConflictDoUpdate({ target: tasks.id, set: row });
    }
  });
}

export async function setTaskDone(
  database: Database,
  id: string,
  done: boolean,
  now: Date,
): Promise<void> {
  await database
    .update(tasks)
    .set({ done, doneAt: done ? now.getTime() : null })
    .where(eq(tasks.id, id));
}

export async function deleteTask(
  database: Database,
  id: string,
): Promise<void> {
  await database.delete(tasks).where(eq(tasks.id, id));
}
