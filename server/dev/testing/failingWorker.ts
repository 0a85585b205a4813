throw new Error('Worker initialization failed');
