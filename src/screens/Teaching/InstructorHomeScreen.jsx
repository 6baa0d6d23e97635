import { HomeLayout } from '../../components/Home/HomeLayout.jsx';
import { Card } from '../../components/Layout/Card.jsx';
import { useGetTaughtCoursesQuery } from '../../store/teaching.js';

export function InstructorHomeScreen() {
  return (
    <HomeLayout query={useGetTaughtCoursesQuery()}>
      {({ items }) =>
        items.map((course) => (
          <Card
            key={course.id}
            icon="book-open-variant"
            title={course.title}
            subtitle={course.code}
          />
        ))
      }
    </HomeLayout>
  );
}
