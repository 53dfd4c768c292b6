import { compareVersions } from '@/mini-apps/productivity/notes/sync/compare-versions';

function parseNote(note) {
  return { ...note, updatedAt: Date.parse(note.updatedAt) };
}

/** `POST /sync/notes` for one user, in memory. The real endpoint has its own tests. */
export class FakeNotesServer {
  /** Every accepted write, in order of revision. */
  writes = [];
  pageSize = 1000;
  rejectedBody;
  epochCount = 0;

  getCurrentWrites() {
    return [
      ...new Map(this.writes.map(write => [write.note.id, write])).values(),
    ].sort((left, right) => left.revision - right.revision);
  }

  listNotes() {
    return this.getCurrentWrites().map(({ note }) => parseNote(note));
  }

  restoreBackup(writeCount) {
    this.writes = this.writes.slice(0, writeCount);
  }

  handleRequest = ({ notes, cursor = '0.0' }) => {
    const [epoch, revision] = cursor.split('.').map(Number);
    const isReset =
      epoch !== 0 && !this.writes.some(write => write.epoch === epoch);
    const rejected = [];
    notes.forEach((note, index) => {
      const stored = this.writes.findLast(write => write.note.id === note.id);
      if (note.body === this.rejectedBody) {
        rejected.push({ index, code: 'invalid_note' });
      } else if (
        !stored ||
        compareVersions(parseNote(note), parseNote(stored.note)) > 0
      ) {
        this.writes.push({
          note,
          epoch: ++this.epochCount,
          revision: this.writes.length + 1,
        });
      }
    });
    const changes = this.getCurrentWrites().filter(
      write => isReset || write.revision > revision,
    );
    const page = changes.slice(0, this.pageSize);
    const remainingCount = changes.length - page.length;
    return {
      notes: page.map(write => write.note),
      cursor: `${this.writes.at(-1)?.epoch ?? 0}.${
        remainingCount ? page.at(-1).revision : this.writes.length
      }`,
      hasMore: remainingCount > 0,
      remainingCount,
      isReset,
      rejected,
    };
  };
}
