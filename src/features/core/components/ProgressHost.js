import { useDispatch, useSelector } from 'react-redux';
import ProgressDialog from '../../../components/feedback/ProgressDialog';
import { endProgress, selectProgress } from '../progressSlice';

const ProgressHost = () => {
  const dispatch = useDispatch();
  const progress = useSelector(selectProgress);
  return (
    progress && (
      <ProgressDialog
        title={progress.title}
        fraction={progress.fraction}
        onCancel={() => dispatch(endProgress(progress.id))}
      />
    )
  );
};

export default ProgressHost;
