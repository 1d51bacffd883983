import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Sun from 'lucide-react-native/icons/sun';
import TrendingUp from 'lucide-react-native/icons/trending-up';

export const GOAL_ICONS = {
  dailyMinutes: Sun,
  weeklyMinutes: CalendarDays,
  standardScore: TrendingUp,
  textbookFinish: BookOpen,
};
