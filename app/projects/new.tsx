import { ProjectForm } from '@/components/projects/ProjectForm';

export default function NewProjectRoute() {
  return <ProjectForm />;
}
