import { useState } from 'react';
import { HistorySearch } from './HistorySearch';
import { MonthHistory } from './MonthHistory';

export function HistoryScreen() {
  const [isSearching, setIsSearching] = useState(false);
  const [subjectId, setSubjectId] = useState('');
  const HistoryView = isSearching ? HistorySearch : MonthHistory;
  return (
    <HistoryView
      subjectId={subjectId}
      onSelectSubject={setSubjectId}
      onToggleSearch={() => setIsSearching(!isSearching)}
    />
  );
}
